import { AppError } from '@drumbun/shared/errors/app-error';
import { Injectable } from '@nestjs/common';
import { Changes } from '../../../common/changes.ts';
import { Clock } from '../../../common/clock.ts';
import { Database } from '../../../common/database/database.ts';
import { DirectoryRepository } from '../../../common/database/directory.repository.ts';
import { Tokens } from '../../../common/tokens.ts';
import { AccountMailsService } from '../../account-mails/services/account-mails.service.ts';
import { SessionsService } from '../../auth/services/sessions.service.ts';
import { CompanyService } from '../../company/services/company.service.ts';
import { PasswordsService } from '../../users/services/passwords.service.ts';
import { UsersService } from '../../users/services/users.service.ts';

@Injectable()
export class LinksService {
  constructor(
    private readonly tokens: Tokens,
    private readonly company: CompanyService,
    private readonly users: UsersService,
    private readonly passwords: PasswordsService,
    private readonly sessions: SessionsService,
    private readonly mails: AccountMailsService,
    private readonly directory: DirectoryRepository,
    private readonly changes: Changes,
    private readonly db: Database,
    private readonly clock: Clock,
  ) {}

  async confirmEmail(token: string) {
    await this.confirm(this.tokens.verify('confirmation', token).companyId);
  }

  confirm(companyId: string) {
    return this.db.transactionFor(companyId, async () => {
      await this.company.update({ confirmedAt: this.clock.nowIso() });
      await this.changes.announce(['company']);
    });
  }

  /** Answers alike whether or not the account exists. */
  async requestReset(email: string) {
    const companyId = await this.directory.companyOf('email', email);
    if (!companyId) return;
    await this.db.transactionFor(companyId, async () =>
      this.mails.send('reset', (await this.users.getByEmail(email)).id),
    );
  }

  async choosePassword(token: string, password: string) {
    const { companyId, userId, stamp } = this.tokens.verify('password', token);
    return this.db.transactionFor(companyId, async () => {
      const user = (await this.users.listForChange()).find(({ id }) => id === userId);
      if (!user?.active || stamp !== (await this.passwords.stampOf(userId)))
        throw new AppError('LINK_EXPIRED');
      await this.passwords.set(userId, password);
      await this.sessions.closeAllOf(userId);
      await this.changes.announce(['users']);
      return { email: user.email };
    });
  }

  async cancelDeletion(token: string) {
    const { companyId, requestedAt } = this.tokens.verify('restoration', token);
    await this.db.transactionFor(companyId, async () => {
      // A mail that went out late holds a link that outlives the grace period.
      const isTooLate = await this.company.isPastRestoring();
      if (isTooLate || requestedAt !== (await this.company.deletionRequestedAt()))
        throw new AppError('LINK_EXPIRED');
      await this.company.update({ deletionRequestedAt: null });
    });
  }
}

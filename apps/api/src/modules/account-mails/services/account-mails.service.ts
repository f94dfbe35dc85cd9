import { DELETION_GRACE_DAYS } from '@drumbun/shared/contracts/privacy';
import type { User } from '@drumbun/shared/contracts/users';
import { Injectable } from '@nestjs/common';
import { Config } from '../../../common/config.ts';
import { Database } from '../../../common/database/database.ts';
import { brandedEmail, DRUMBUN_LETTERHEAD } from '../../../common/email.ts';
import { Jobs, type Job } from '../../../common/jobs.ts';
import { MessageSender } from '../../../common/message-sender.ts';
import { Tokens } from '../../../common/tokens.ts';
import { accountLetter, type AccountMail } from '../../../domain/accounts/account-letter.ts';
import { CompanyService } from '../../company/services/company.service.ts';
import { PasswordsService } from '../../users/services/passwords.service.ts';
import { UsersService } from '../../users/services/users.service.ts';

interface Errand {
  kind: AccountMail;
  userId: string;
}

/** Emails to a company's own people, each with a signed link. */
@Injectable()
export class AccountMailsService {
  private readonly job: Job<Errand>;

  constructor(
    private readonly users: UsersService,
    private readonly passwords: PasswordsService,
    private readonly company: CompanyService,
    private readonly tokens: Tokens,
    private readonly sender: MessageSender,
    private readonly db: Database,
    private readonly config: Config,
    jobs: Jobs,
  ) {
    this.job = jobs.define('send-account-mail', (errand) => this.deliver(errand));
  }

  async send(kind: AccountMail, userId: string) {
    if (this.sender.isSetUp('email'))
      await this.job.enqueue({ kind, userId }, { key: `${kind}:${userId}` });
  }

  /** The address that the mail's button opens; null once there is nothing left to do there. */
  async linkFor(
    kind: AccountMail,
    { id: userId, companyId, active }: User,
  ): Promise<string | null> {
    const page = (name: string, token: string) =>
      `${this.config.env.PUBLIC_URL}/app/${name}?token=${token}`;
    if (!active) return null;

    if (kind === 'confirmation') {
      if ((await this.company.get()).confirmed) return null;
      return page('confirm', this.tokens.sign('confirmation', { companyId }, { days: 30 }));
    }
    if (kind === 'deletion') {
      const requestedAt = await this.company.deletionRequestedAt();
      return (
        requestedAt &&
        page(
          'restore',
          this.tokens.sign(
            'restoration',
            { companyId, requestedAt },
            { days: DELETION_GRACE_DAYS },
          ),
        )
      );
    }
    const claims = { companyId, userId, stamp: await this.passwords.stampOf(userId) };
    return page(
      'password',
      this.tokens.sign('password', claims, kind === 'invitation' ? { days: 7 } : { hours: 2 }),
    );
  }

  private async deliver({ kind, userId }: Errand) {
    const message = await this.db.transaction(async () => {
      const user = await this.users.get(userId);
      const url = await this.linkFor(kind, user);
      const { name } = await this.company.get();
      return (
        url && brandedEmail(user.email, DRUMBUN_LETTERHEAD, accountLetter(kind, user, name, url))
      );
    });
    // Throwing has the queue try again, later each time.
    if (message && (await this.sender.send(message)) === 'unreachable')
      throw new Error('The mail server cannot be reached');
  }
}

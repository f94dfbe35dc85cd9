import { randomUUID } from 'node:crypto';
import type { Credentials, Session, SignUp } from '@drumbun/shared/contracts/auth';
import { AppError } from '@drumbun/shared/errors/app-error';
import { Injectable } from '@nestjs/common';
import { hash, verify } from '@node-rs/argon2';
import { Database } from '../../../common/database/database.ts';
import { DirectoryRepository } from '../../../common/database/directory.repository.ts';
import { AccountMailsService } from '../../account-mails/services/account-mails.service.ts';
import { CompanyService } from '../../company/services/company.service.ts';
import { UsersService } from '../../users/services/users.service.ts';
import { SessionsRepository } from './sessions.repository.ts';
import { SessionsService } from './sessions.service.ts';

@Injectable()
export class AuthService {
  /** Checked when there is no account, so that the answer takes as long as for a wrong password. */
  private readonly decoyHash = hash(randomUUID());

  constructor(
    private readonly repository: SessionsRepository,
    private readonly sessions: SessionsService,
    private readonly company: CompanyService,
    private readonly users: UsersService,
    private readonly directory: DirectoryRepository,
    private readonly db: Database,
    private readonly mails: AccountMailsService,
  ) {}

  signUp({ company, name, email, password, language }: SignUp): Promise<Session> {
    const companyId = randomUUID();
    return this.db.transactionFor(companyId, async () => {
      await this.company.create(companyId, company, language);
      const admin = await this.users.create({ role: 'admin', name, email, password, phone: null });
      await this.mails.send('confirmation', admin.id);
      return this.sessions.open(admin.id);
    });
  }

  async login({ email, password }: Credentials): Promise<Session> {
    const companyId = await this.directory.companyOf('email', email);
    const login = companyId
      ? await this.db.transactionFor(companyId, () => this.repository.findLogin(email))
      : undefined;
    const matches = await verify(login?.passwordHash ?? (await this.decoyHash), password);
    if (!companyId || !login || !matches) throw new AppError('BAD_CREDENTIALS');
    return this.db.transactionFor(companyId, () => this.sessions.open(login.userId));
  }
}

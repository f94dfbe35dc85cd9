import { randomUUID } from 'node:crypto';
import type { NewUser, User, UserChanges } from '@drumbun/shared/contracts/users';
import { AppError } from '@drumbun/shared/errors/app-error';
import { Injectable } from '@nestjs/common';
import { DirectoryRepository } from '../../../common/database/directory.repository.ts';
import { CompanyService } from '../../company/services/company.service.ts';
import { PasswordsService } from './passwords.service.ts';
import { UsersRepository } from './users.repository.ts';

@Injectable()
export class UsersService {
  constructor(
    private readonly repository: UsersRepository,
    private readonly passwords: PasswordsService,
    private readonly directory: DirectoryRepository,
    private readonly company: CompanyService,
  ) {}

  list(): Promise<User[]> {
    return this.repository.list();
  }

  /** Everyone, with other changes to people held back until this transaction ends. */
  async listForChange(): Promise<User[]> {
    await this.repository.takeTurn();
    return this.repository.list();
  }

  get(id: string): Promise<User> {
    return this.repository.get(id);
  }

  getByEmail(email: string): Promise<User> {
    return this.repository.getByEmail(email);
  }

  async create({
    id = randomUUID(),
    password,
    language,
    ...person
  }: Omit<NewUser, 'phone'> & Pick<User, 'phone'>): Promise<User> {
    await this.claimEmail(person.email);
    await this.repository.insert({
      ...person,
      id,
      language: language ?? (await this.company.get()).language,
    });
    if (password) await this.passwords.set(id, password);
    return this.repository.get(id);
  }

  /** Only an active user holds their email, so deactivating frees it. */
  async update(before: User, changes: UserChanges): Promise<User> {
    const after = await this.repository.update(before.id, changes);
    if (before.active) await this.directory.release('email', before.email);
    if (after.active) await this.claimEmail(after.email);
    return after;
  }

  private async claimEmail(email: string) {
    if (!(await this.directory.claim('email', [email]))) throw new AppError('EMAIL_TAKEN');
  }
}

import { randomUUID } from 'node:crypto';
import type { NewUser, User } from '@drumbun/shared/contracts/users';
import { AppError } from '@drumbun/shared/errors/app-error';
import { Injectable } from '@nestjs/common';
import { hash } from '@node-rs/argon2';
import { DirectoryRepository } from '../../../common/database/directory.repository.ts';
import { CompanyService } from '../../company/services/company.service.ts';
import { UsersRepository } from './users.repository.ts';

@Injectable()
export class UsersService {
  constructor(
    private readonly repository: UsersRepository,
    private readonly directory: DirectoryRepository,
    private readonly company: CompanyService,
  ) {}

  list(): Promise<User[]> {
    return this.repository.list();
  }

  get(id: string): Promise<User> {
    return this.repository.get(id);
  }

  async create({
    id = randomUUID(),
    password,
    language,
    ...person
  }: Omit<NewUser, 'phone'> & Pick<User, 'phone'>): Promise<User> {
    const isNew = await this.repository.insert({
      ...person,
      id,
      language: language ?? (await this.company.get()).language,
      passwordHash: password && (await hash(password)),
    });
    if (isNew && !(await this.directory.claim('email', [person.email])))
      throw new AppError('EMAIL_TAKEN');
    return this.repository.get(id);
  }
}

import { createHash } from 'node:crypto';
import { AppError } from '@drumbun/shared/errors/app-error';
import { Injectable } from '@nestjs/common';
import { hash, verify } from '@node-rs/argon2';
import { UsersRepository } from './users.repository.ts';

@Injectable()
export class PasswordsService {
  constructor(private readonly users: UsersRepository) {}

  async set(userId: string, password: string) {
    await this.users.update(userId, { passwordHash: await hash(password) });
  }

  async assertKnows(userId: string, password: string) {
    const stored = await this.users.passwordHashOf(userId);
    if (!stored || !(await verify(stored, password))) throw new AppError('WRONG_PASSWORD');
  }

  /** Changes with the password and the email, which ends every link mailed before. */
  async stampOf(userId: string): Promise<string> {
    const { email } = await this.users.get(userId);
    return createHash('sha256')
      .update(`${email} ${await this.users.passwordHashOf(userId)}`)
      .digest('base64url');
  }
}

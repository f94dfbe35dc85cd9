import { Module } from '@nestjs/common';
import { CompanyModule } from '../company/company.module.ts';
import { PasswordsService } from './services/passwords.service.ts';
import { UsersRepository } from './services/users.repository.ts';
import { UsersService } from './services/users.service.ts';

@Module({
  imports: [CompanyModule],
  providers: [PasswordsService, UsersRepository, UsersService],
  exports: [PasswordsService, UsersService],
})
export class UsersModule {}

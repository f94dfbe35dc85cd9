import { Module } from '@nestjs/common';
import { CompanyModule } from '../company/company.module.ts';
import { UsersController } from './users.controller.ts';
import { UsersRepository } from './services/users.repository.ts';
import { UsersService } from './services/users.service.ts';

@Module({
  imports: [CompanyModule],
  controllers: [UsersController],
  providers: [UsersRepository, UsersService],
  exports: [UsersService],
})
export class UsersModule {}

import { Module } from '@nestjs/common';
import { CompanyModule } from '../company/company.module.ts';
import { UsersModule } from '../users/users.module.ts';
import { DocumentsService } from './services/documents.service.ts';

@Module({
  imports: [CompanyModule, UsersModule],
  providers: [DocumentsService],
  exports: [DocumentsService],
})
export class DocumentsModule {}

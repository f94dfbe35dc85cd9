import { Module } from '@nestjs/common';
import { CompanyController } from './company.controller.ts';
import { CompanyRepository } from './services/company.repository.ts';
import { CompanyService } from './services/company.service.ts';
import { LogosService } from './services/logos.service.ts';

@Module({
  controllers: [CompanyController],
  providers: [CompanyRepository, CompanyService, LogosService],
  exports: [CompanyService, LogosService],
})
export class CompanyModule {}

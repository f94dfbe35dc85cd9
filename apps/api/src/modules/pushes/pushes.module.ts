import { Module } from '@nestjs/common';
import { CompanyModule } from '../company/company.module.ts';
import { PushesController } from './pushes.controller.ts';
import { PushesRepository } from './services/pushes.repository.ts';
import { PushesService } from './services/pushes.service.ts';
import { RemindersService } from './services/reminders.service.ts';

@Module({
  imports: [CompanyModule],
  controllers: [PushesController],
  providers: [PushesRepository, PushesService, RemindersService],
  exports: [PushesService],
})
export class PushesModule {}

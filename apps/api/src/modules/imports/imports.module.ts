import { Module } from '@nestjs/common';
import { CompanyModule } from '../company/company.module.ts';
import { OrdersModule } from '../orders/orders.module.ts';
import { PlacesModule } from '../places/places.module.ts';
import { ImportsController } from './imports.controller.ts';
import { ImportColumnsRepository } from './services/import-columns.repository.ts';
import { ImportRowsService } from './services/import-rows.service.ts';
import { ImportsService } from './services/imports.service.ts';

@Module({
  imports: [CompanyModule, OrdersModule, PlacesModule],
  controllers: [ImportsController],
  providers: [ImportColumnsRepository, ImportRowsService, ImportsService],
})
export class ImportsModule {}

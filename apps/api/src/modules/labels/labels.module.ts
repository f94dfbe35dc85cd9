import { Module } from '@nestjs/common';
import { DispatchModule } from '../dispatch/dispatch.module.ts';
import { DocumentsModule } from '../documents/documents.module.ts';
import { OrdersModule } from '../orders/orders.module.ts';
import { RoutesModule } from '../routes/routes.module.ts';
import { LabelsController } from './labels.controller.ts';
import { PieceChecksController } from './piece-checks.controller.ts';
import { LabelsService } from './services/labels.service.ts';
import { PieceChecksService } from './services/piece-checks.service.ts';
import { RouteOrdersRepository } from './services/route-orders.repository.ts';

@Module({
  imports: [DispatchModule, DocumentsModule, OrdersModule, RoutesModule],
  controllers: [LabelsController, PieceChecksController],
  providers: [LabelsService, PieceChecksService, RouteOrdersRepository],
})
export class LabelsModule {}

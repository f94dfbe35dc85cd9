import { Module } from '@nestjs/common';
import { OrdersModule } from '../orders/orders.module.ts';
import { CashController } from './cash.controller.ts';
import { PaymentsController } from './payments.controller.ts';
import { CashRepository } from './services/cash.repository.ts';
import { CollectorsRepository } from './services/collectors.repository.ts';
import { ExpensesRepository } from './services/expenses.repository.ts';
import { ExpensesService } from './services/expenses.service.ts';
import { HandoversService } from './services/handovers.service.ts';
import { PaymentsRepository } from './services/payments.repository.ts';
import { PaymentsService } from './services/payments.service.ts';

@Module({
  imports: [OrdersModule],
  controllers: [CashController, PaymentsController],
  providers: [
    CashRepository,
    CollectorsRepository,
    ExpensesRepository,
    ExpensesService,
    HandoversService,
    PaymentsRepository,
    PaymentsService,
  ],
  exports: [HandoversService, PaymentsService],
})
export class PaymentsModule {}

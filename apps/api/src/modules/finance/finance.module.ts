import { Module } from '@nestjs/common';
import { CommissionModule } from '../commission/commission.module.ts';
import { PaymentsModule } from '../payments/payments.module.ts';
import { TariffsModule } from '../tariffs/tariffs.module.ts';

@Module({ imports: [CommissionModule, PaymentsModule, TariffsModule] })
export class FinanceModule {}

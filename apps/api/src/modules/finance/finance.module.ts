import { Module } from '@nestjs/common';
import { TariffsModule } from '../tariffs/tariffs.module.ts';

@Module({ imports: [TariffsModule] })
export class FinanceModule {}

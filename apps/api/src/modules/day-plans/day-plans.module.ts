import { Module } from '@nestjs/common';
import { CompanyModule } from '../company/company.module.ts';
import { DispatchModule } from '../dispatch/dispatch.module.ts';
import { FleetModule } from '../fleet/fleet.module.ts';
import { OrdersModule } from '../orders/orders.module.ts';
import { RoutesModule } from '../routes/routes.module.ts';
import { SolverModule } from '../solver/solver.module.ts';
import { UsersModule } from '../users/users.module.ts';
import { DayPlansController } from './day-plans.controller.ts';
import { DayPlanJob } from './services/day-plan-job.service.ts';
import { DayPlanViews } from './services/day-plan-views.service.ts';
import { DayPlansRepository } from './services/day-plans.repository.ts';
import { DayPlansService } from './services/day-plans.service.ts';
import { DaySolver } from './services/day-solver.service.ts';

@Module({
  imports: [
    CompanyModule,
    DispatchModule,
    FleetModule,
    OrdersModule,
    RoutesModule,
    SolverModule,
    UsersModule,
  ],
  controllers: [DayPlansController],
  providers: [DayPlanJob, DayPlansRepository, DayPlansService, DayPlanViews, DaySolver],
})
export class DayPlansModule {}

import { Module } from '@nestjs/common';
import { FleetModule } from '../fleet/fleet.module.ts';
import { OrdersModule } from '../orders/orders.module.ts';
import { PlacesModule } from '../places/places.module.ts';
import { SolverModule } from '../solver/solver.module.ts';
import { RoutesController } from './routes.controller.ts';
import { ConflictsRepository } from './services/conflicts.repository.ts';
import { DroppedStopsRepository } from './services/dropped-stops.repository.ts';
import { FixRetentionService } from './services/fix-retention.service.ts';
import { FixesRepository } from './services/fixes.repository.ts';
import { OrderingService } from './services/ordering.service.ts';
import { RouteListsService } from './services/route-lists.service.ts';
import { RoutesRepository } from './services/routes.repository.ts';
import { RoutesService } from './services/routes.service.ts';
import { StopsRepository } from './services/stops.repository.ts';
import { TerminalsService } from './services/terminals.service.ts';
import { TimingService } from './services/timing.service.ts';
import { TravelsService } from './services/travels.service.ts';

const exported = [
  ConflictsRepository,
  FixesRepository,
  OrderingService,
  RoutesRepository,
  RoutesService,
  StopsRepository,
  DroppedStopsRepository,
  TerminalsService,
  TimingService,
  TravelsService,
];

@Module({
  imports: [FleetModule, OrdersModule, PlacesModule, SolverModule],
  controllers: [RoutesController],
  providers: [...exported, FixRetentionService, RouteListsService],
  exports: exported,
})
export class RoutesModule {}

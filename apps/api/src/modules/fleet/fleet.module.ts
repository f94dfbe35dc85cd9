import { Module } from '@nestjs/common';
import { DepotsController } from './depots.controller.ts';
import { VansController } from './vans.controller.ts';
import { DepotsRepository } from './services/depots.repository.ts';
import { VansRepository } from './services/vans.repository.ts';
import { VansService } from './services/vans.service.ts';

@Module({
  controllers: [DepotsController, VansController],
  providers: [DepotsRepository, VansRepository, VansService],
  exports: [DepotsRepository, VansRepository],
})
export class FleetModule {}

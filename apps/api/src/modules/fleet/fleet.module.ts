import { Module } from '@nestjs/common';
import { DepotsController } from './depots.controller.ts';
import { VansController } from './vans.controller.ts';
import { DepotsRepository } from './services/depots.repository.ts';
import { VansRepository } from './services/vans.repository.ts';

@Module({
  controllers: [DepotsController, VansController],
  providers: [DepotsRepository, VansRepository],
  exports: [DepotsRepository, VansRepository],
})
export class FleetModule {}

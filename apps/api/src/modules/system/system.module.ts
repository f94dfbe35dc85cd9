import { Module } from '@nestjs/common';
import { ChangesController } from './changes.controller.ts';
import { HealthController } from './health.controller.ts';

@Module({ controllers: [ChangesController, HealthController] })
export class SystemModule {}

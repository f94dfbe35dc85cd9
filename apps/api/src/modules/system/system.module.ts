import { Module } from '@nestjs/common';
import { ChangesController } from './changes.controller.ts';
import { FrontPageController } from './front-page.controller.ts';
import { HealthController } from './health.controller.ts';

@Module({ controllers: [ChangesController, FrontPageController, HealthController] })
export class SystemModule {}

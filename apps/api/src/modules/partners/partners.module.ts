import { Module } from '@nestjs/common';
import { PartnersController } from './partners.controller.ts';
import { PartnersRepository } from './services/partners.repository.ts';

@Module({
  controllers: [PartnersController],
  providers: [PartnersRepository],
  exports: [PartnersRepository],
})
export class PartnersModule {}

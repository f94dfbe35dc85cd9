import { Module } from '@nestjs/common';
import { SolverService } from './services/solver.service.ts';

@Module({ providers: [SolverService], exports: [SolverService] })
export class SolverModule {}

import { Injectable } from '@nestjs/common';
import { at } from 'es-toolkit';
import { Clock } from '../../../common/clock.ts';
import { Log } from '../../../common/log.ts';
import { RoadNetwork } from '../../../common/road-network.ts';
import { placesOf, workOf } from '../../../domain/routes/errands.calculator.ts';
import { errandsOf, problemOf } from '../../../domain/routes/problem.calculator.ts';
import type { RouteState } from '../../../domain/routes/route-state.ts';
import { withSolvedOrder } from '../../../domain/routes/sequence.policy.ts';
import { SolverService } from '../../solver/services/solver.service.ts';
import { TravelsService } from './travels.service.ts';

/** The slow part of planning. It uses no database, and must run outside any transaction. */
@Injectable()
export class OrderingService {
  constructor(
    private readonly roads: RoadNetwork,
    private readonly solver: SolverService,
    private readonly travels: TravelsService,
    private readonly clock: Clock,
    private readonly log: Log,
  ) {}

  /** Places the route's `toPlace` stops and measures its legs. */
  async ordered(route: RouteState): Promise<RouteState> {
    const ordered = route.toPlace?.length ? await this.solved(route) : route;
    return this.travels.measured({ ...ordered, toPlace: null });
  }

  private async solved(route: RouteState): Promise<RouteState> {
    try {
      const errands = errandsOf(route, this.clock.nowIso());
      const work = workOf(errands, await this.roads.matrix(placesOf(errands)));
      const { stops } = work;
      const problem = problemOf(route, work);
      const solved =
        stops.length > 1 ? at(stops, (await this.solver.solve(problem)).routes.flat()) : stops;
      return {
        ...withSolvedOrder(route, solved),
        ordering: route.dragged ? 'manual' : 'optimised',
      };
    } catch (error) {
      this.log.fault('optimisation', error);
      return { ...route, ordering: 'unavailable' };
    }
  }
}

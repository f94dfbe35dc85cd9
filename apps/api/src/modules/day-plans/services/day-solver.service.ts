import { randomUUID } from 'node:crypto';
import type { DayPlan } from '@drumbun/shared/contracts/day-plans';
import type { Van } from '@drumbun/shared/contracts/fleet';
import { Injectable } from '@nestjs/common';
import { at, sortBy } from 'es-toolkit';
import { Database } from '../../../common/database/database.ts';
import { RoadNetwork } from '../../../common/road-network.ts';
import { inEntryOrder } from '../../../domain/day-plans/entry-order.calculator.ts';
import { fleetProblemOf, sharesOf } from '../../../domain/day-plans/sharing.policy.ts';
import { placesOf, workOf, type Errands } from '../../../domain/routes/errands.calculator.ts';
import { regulatedCrew } from '../../../domain/routes/route-state.ts';
import { CompanyService } from '../../company/services/company.service.ts';
import { RouteSetup } from '../../dispatch/services/route-setup.service.ts';
import { VansRepository } from '../../fleet/services/vans.repository.ts';
import { TerminalsService } from '../../routes/services/terminals.service.ts';
import { SolverService } from '../../solver/services/solver.service.ts';

export type Progress = Pick<DayPlan, 'status' | 'progress'>;
type PlanRequest = DayPlan['request'];

/** Shares a day's orders among its vans, and stores nothing. */
@Injectable()
export class DaySolver {
  constructor(
    private readonly db: Database,
    private readonly company: CompanyService,
    private readonly vans: VansRepository,
    private readonly terminals: TerminalsService,
    private readonly setup: RouteSetup,
    private readonly roads: RoadNetwork,
    private readonly solver: SolverService,
  ) {}

  async solve(request: PlanRequest, signal: AbortSignal, report: (progress: Progress) => void) {
    const { errands, vans } = await this.db.snapshot(async () => {
      const waiting = sortBy(await this.setup.stillWaiting(request), ['createdAt']);
      return this.prepare({ ...request, orderIds: waiting.map(({ id }) => id) });
    });
    const work = workOf(errands, await this.roads.matrix(placesOf(errands)));

    const onProgress = (progress: number) => report({ status: 'solving', progress });
    onProgress(0);
    const problem = fleetProblemOf(work, vans, request);
    const { routes } = await this.solver.solve(problem, { signal, onProgress });

    const solved = vans.map((van, index) => ({ van, visits: at(work.stops, routes[index] ?? []) }));
    const shares = sharesOf(errands.stops, solved);
    return { shares, entryOrder: inEntryOrder(work, shares.length) };
  }

  /** Reads what the request names, and refuses it as it would a single route. */
  async prepare(request: PlanRequest): Promise<{ errands: Errands; vans: Van[] }> {
    const vans: Van[] = [];
    for (const { vanId } of request.vans) vans.push(await this.vans.get(vanId));
    const { serviceMinutes, doorHours } = await this.company.get();
    const depot = await this.terminals.at(request.depot);
    const end = request.end ? await this.terminals.at(request.end) : null;
    const stops = await this.setup.newStops({ id: randomUUID(), depot }, request);
    const crew = regulatedCrew({ depot, end, stops, crew: request.crew });
    const { startAt } = request;
    return { errands: { from: depot, end, stops, startAt, crew, serviceMinutes, doorHours }, vans };
  }
}

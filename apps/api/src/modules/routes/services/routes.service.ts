import type { RouteRequest } from '@drumbun/shared/contracts/routes';
import { AppError } from '@drumbun/shared/errors/app-error';
import { hasEnded } from '@drumbun/shared/rules/route-status';
import { Injectable } from '@nestjs/common';
import { compact, keyBy, uniq, uniqBy } from 'es-toolkit';
import { Changes } from '../../../common/changes.ts';
import { Clock } from '../../../common/clock.ts';
import { CountersRepository } from '../../../common/database/counters.repository.ts';
import type { RouteState, RouteStop } from '../../../domain/routes/route-state.ts';
import { RoutesRepository } from './routes.repository.ts';
import { StopsRepository } from './stops.repository.ts';
import { TerminalsService } from './terminals.service.ts';

const SHOWN_IN_THREADS = ['name', 'status', 'driverId'] as const;

const idOf = ({ id }: { id: string }) => id;

/** Reads and writes a route and its stops as one. */
@Injectable()
export class RoutesService {
  constructor(
    private readonly repository: RoutesRepository,
    private readonly stops: StopsRepository,
    private readonly terminals: TerminalsService,
    private readonly counters: CountersRepository,
    private readonly changes: Changes,
    private readonly clock: Clock,
  ) {}

  /** Discarded or not. */
  async find(id: string): Promise<RouteState | undefined> {
    const [route, rows] = await Promise.all([this.repository.find(id), this.stops.ofRoute(id)]);
    if (!route) return undefined;
    const orders = rows.map(({ order }) => order);
    return {
      ...route,
      stops: rows.map(({ stop }) => stop),
      orders: uniqBy(orders, idOf),
    };
  }

  async get(id: string): Promise<RouteState> {
    const route = await this.find(id);
    if (!route || route.discardedAt) throw new AppError('NOT_FOUND');
    return route;
  }

  /** Those of them that have not been discarded. */
  async getRemaining(ids: string[]): Promise<RouteState[]> {
    const routes = await Promise.all(ids.map((id) => this.find(id)));
    return compact(routes).filter((route) => !route.discardedAt);
  }

  async lock(id: string): Promise<RouteState> {
    await this.repository.lock(id);
    return this.get(id);
  }

  async lockEvenIfDiscarded(id: string): Promise<RouteState> {
    await this.repository.lock(id);
    const route = await this.find(id);
    if (!route) throw new AppError('NOT_FOUND');
    return route;
  }

  async lockUnfinished(id: string): Promise<RouteState> {
    const route = await this.lock(id);
    if (hasEnded(route)) throw new AppError('ROUTE_ENDED');
    return route;
  }

  /** The route that has an open stop for the order, if one has. */
  async lockClaimant(orderId: string): Promise<RouteState | undefined> {
    const [claim] = await this.stops.claimsOn([orderId]);
    return claim && this.lock(claim.routeId);
  }

  /** For work that claims orders or spans routes. It must come before any other lock. */
  lockAll() {
    return this.repository.lockAll();
  }

  /** A stop that exists but has left the route shows that the caller's screen is out of date. */
  async stopsNamed(route: RouteState, ids: string[]): Promise<RouteStop[]> {
    const stops = keyBy(route.stops, idOf);
    const missing = ids.find((id) => !stops[id]);
    if (missing && (await this.stops.get(missing))) throw new AppError('ROUTE_CHANGED');
    return uniq(ids).flatMap((id) => stops[id] ?? []);
  }

  async createEmpty(id: string, depot: RouteRequest['depot']): Promise<RouteState> {
    const now = this.clock.nowIso();
    await this.repository.insert({
      id,
      number: await this.counters.take('route'),
      name: '',
      status: 'draft',
      ordering: 'optimised',
      crew: 1,
      depot: await this.terminals.at(depot),
      totalKm: 0,
      totalMin: 0,
      startAt: now,
      createdAt: now,
    });
    return this.get(id);
  }

  /** Writes what differs between a locked route and what has been made of it. */
  async store(before: RouteState, after: RouteState): Promise<RouteState> {
    const route = { ...after, version: before.version + 1 };
    await this.repository.update(route);
    await this.stops.replace(before.stops, route.stops, this.clock.nowIso());
    // Every screen lists the threads, which most changes to a route leave as they are.
    if (SHOWN_IN_THREADS.some((field) => before[field] !== route[field]))
      await this.changes.announce(['messages']);
    return route;
  }
}

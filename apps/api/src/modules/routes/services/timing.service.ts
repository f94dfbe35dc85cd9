import type { Fix } from '@drumbun/shared/contracts/fixes';
import { pointOf } from '@drumbun/shared/rules/geo';
import { inSequence } from '@drumbun/shared/rules/stops';
import { Injectable } from '@nestjs/common';
import { Clock } from '../../../common/clock.ts';
import { isSamePlace, withArrival } from '../../../domain/routes/presence.calculator.ts';
import {
  crossesBorder,
  currentFix,
  vanPoint,
  type RouteState,
} from '../../../domain/routes/route-state.ts';
import { plusMinutes } from '../../../domain/routes/time.ts';
import { timedStops, withTimes, type Progress } from '../../../domain/routes/times.calculator.ts';
import { NO_TRAVEL } from '../../../domain/routes/travel.ts';
import { FixesRepository } from './fixes.repository.ts';
import { TravelsService } from './travels.service.ts';

/** Long enough to hold any crew's last daily rest. */
const TRACE_MIN = 36 * 60;

@Injectable()
export class TimingService {
  constructor(
    private readonly travels: TravelsService,
    private readonly fixes: FixesRepository,
    private readonly clock: Clock,
  ) {}

  /** Gives the stops, in the order they have, their numbers, legs and ETAs. */
  async retimed(changed: RouteState): Promise<RouteState> {
    const numbered = withArrival({ ...changed, stops: inSequence(changed.stops) });
    const route = numbered.toPlace
      ? this.travels.guessed(numbered)
      : await this.travels.measured(numbered);
    return withTimes(route, this.clock.nowIso(), {
      remaining: await this.remaining(route),
      trace: await this.trace(route),
    });
  }

  private async remaining(route: RouteState): Promise<Progress['remaining']> {
    const fix = currentFix(route);
    const [next] = timedStops(route);
    const target = next ? pointOf(next) : route.end;
    const whole = next ? next.travel : route.endTravel;
    if (!fix || !target || !whole) return null;

    if (isSamePlace(fix, vanPoint({ ...route, position: null })))
      return { at: fix.at, travel: whole };
    const travel = isSamePlace(fix, target) ? NO_TRAVEL : await this.travels.between(fix, target);
    return travel.unreachable ? null : { at: fix.at, travel };
  }

  private async trace(route: RouteState): Promise<Fix[]> {
    const to = route.position?.at;
    if (!to || route.status !== 'active' || !crossesBorder(route)) return [];
    return this.fixes.sampledDuring(route.id, { from: plusMinutes(to, -TRACE_MIN), to });
  }
}

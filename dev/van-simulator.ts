import { setTimeout as sleep } from 'node:timers/promises';
import { Clock } from '@drumbun/api/common/clock';
import type { Point } from '@drumbun/shared/contracts/common';
import { fixesApi } from '@drumbun/shared/contracts/fixes';
import type { Route } from '@drumbun/shared/contracts/route';
import { routesApi } from '@drumbun/shared/contracts/routes';
import type { Stop } from '@drumbun/shared/contracts/stops';
import { distanceKm } from '@drumbun/shared/rules/geo';
import { isByVan, isOpen } from '@drumbun/shared/rules/stops';
import { workStop } from './demo/driving.ts';
import { LOGINS } from './demo/logins.ts';
import { Person } from './person.ts';

const TICK_MS = 4000;
/** About 270 km/h, so that the map has something to watch. */
const KM_PER_TICK = 0.3;

/** Drives the demo drivers' routes through the real API, as their phones would, until aborted. */
export function simulateVans(url: string, clock: Clock, signal: AbortSignal) {
  return Promise.all(
    [LOGINS.mihai, LOGINS.costel, LOGINS.ionut].map(async (login) => {
      const driver = await Person.signIn(url, login).catch(() => null);
      const van = driver && new Van(driver, clock);
      while (van && !signal.aborted) {
        await van.move().catch((error: Error) => console.warn(`${login.name}: ${error.message}`));
        await sleep(TICK_MS, null, { signal }).catch(() => undefined);
      }
    }),
  );
}

class Van {
  private leg?: { stopId: string; path: Point[]; drivenKm: number };

  constructor(
    private readonly driver: Person,
    private readonly clock: Clock,
  ) {}

  async move() {
    const routes = await this.driver.call(routesApi.mine);
    const route = routes.find(({ status }) => status === 'active');
    if (!route) {
      const due = routes.find(
        ({ status, startAt }) => status === 'assigned' && Date.parse(startAt) <= +this.clock.now(),
      );
      if (due) await this.driver.call(routesApi.start, { params: due });
      return;
    }

    const stop = route.stops.find((each) => isOpen(each) && isByVan(each));
    if (!stop) return void (await this.driver.call(routesApi.finish, { params: route }));
    if (this.leg?.stopId !== stop.id) this.leg = await this.legTo(stop, route);

    const at = this.clock.nowIso();
    const position = pointAlong(this.leg.path, (this.leg.drivenKm += KM_PER_TICK));
    if (position)
      await this.driver.call(fixesApi.record, {
        body: { routeId: route.id, fixes: [{ ...position, at }] },
      });
    else await workStop(this.driver, stop, at);
  }

  /** A van that was under way before the simulator started joins its leg as far along as time allows. */
  private async legTo(stop: Stop, route: Route) {
    const legs = await this.driver.call(routesApi.line, { params: route });
    const path = (legs.find(({ stopId }) => stopId === stop.id)?.points ?? []).map(
      ([lat, lon]) => ({ lat, lon }),
    );
    const leftAt = route.stops.findLast(({ departedAt }) => departedAt)?.departedAt;
    const minutesUnderWay =
      leftAt && !this.leg ? (+this.clock.now() - Date.parse(leftAt)) / 60_000 : 0;
    return {
      stopId: stop.id,
      path,
      drivenKm: stop.legKm * Math.min(0.9, minutesUnderWay / (stop.legMin || 1)),
    };
  }
}

/** Null past the path's end. */
function pointAlong([from, ...rest]: Point[], km: number): Point | null {
  for (const to of rest) {
    if (!from) break;
    const length = distanceKm(from, to);
    if (km < length)
      return {
        lat: from.lat + ((to.lat - from.lat) * km) / length,
        lon: from.lon + ((to.lon - from.lon) * km) / length,
      };
    km -= length;
    from = to;
  }
  return null;
}

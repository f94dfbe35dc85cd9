import type { ApiClient } from '@drumbun/mobile/src/services/api/ApiClient';
import type { Locator } from '@drumbun/mobile/src/services/device';
import { FIX_INTERVAL_MS } from '@drumbun/mobile/src/services/queue/FixQueue';
import type { Point } from '@drumbun/shared/contracts/common';
import { routesApi } from '@drumbun/shared/contracts/routes';
import { isByVan, isOpen } from '@drumbun/shared/rules/stops';

const FIXES_PER_LEG = 30;

/** Drives the signed-in driver's van along the road to its next stop, and waits there. */
export function simulatedLocator(api: ApiClient): Locator {
  const fixesTowards = new Map<string, number>();
  let position: Point | undefined;
  let timer: ReturnType<typeof setInterval> | undefined;

  async function advance() {
    const route = (await api.call(routesApi.mine, {})).find(({ status }) => status === 'active');
    const next = route?.stops.find((stop) => isOpen(stop) && isByVan(stop));
    if (!route || !next) return;

    const legs = await api.call(routesApi.line, { params: { id: route.id }, query: {} });
    const road = legs.find(({ stopId }) => stopId === next.id)?.points ?? [];
    const step = Math.min((fixesTowards.get(next.id) ?? 0) + 1, FIXES_PER_LEG);
    fixesTowards.set(next.id, step);
    const point = road[Math.round(((road.length - 1) * step) / FIXES_PER_LEG)];
    if (point) position = { lat: point[0], lon: point[1] };
  }

  return {
    isAllowed: async () => true,

    async start(onFixes) {
      clearInterval(timer);
      timer = setInterval(async () => {
        // With the browser offline, the van stands still.
        await advance().catch(() => undefined);
        if (position) await onFixes([{ ...position, at: new Date().toISOString() }]);
      }, FIX_INTERVAL_MS);
    },

    stop: async () => clearInterval(timer),

    async here() {
      if (!position) throw new Error('The simulated van has not set off yet');
      return { ...position, accuracyMetres: 5 };
    },
  };
}

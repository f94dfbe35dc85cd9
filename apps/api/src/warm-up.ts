import type { INestApplicationContext } from '@nestjs/common';
import { range } from 'es-toolkit';
import { RoadNetwork } from './common/road-network.ts';
import { BaseMapService } from './modules/places/services/base-map.service.ts';
import { SolverService } from './modules/solver/services/solver.service.ts';

const ORDERS = 12;

/** Starts the worker threads in the background, so that the first dispatcher does not wait for them. */
export function warmUp(app: INestApplicationContext) {
  // Shutting down cuts it short; any real fault shows again on the first request.
  void Promise.allSettled([
    planMadeUpTrip(app),
    app.get(BaseMapService).draw({ z: 0, x: 0, y: 0 }),
  ]);
}

async function planMadeUpTrip(app: INestApplicationContext) {
  const doorsFrom = (lat: number, lon: number) =>
    range(ORDERS).map((step) => ({ lat: lat + step / 20, lon: lon - step / 10 }));
  const doors = [...doorsFrom(47.1, 26.9), ...doorsFrom(51.6, -0.3)];

  const roads = app.get(RoadNetwork);
  const [{ km, minutes }] = await Promise.all([roads.matrix(doors), roads.legs(doors)]);
  await app.get(SolverService).solve({
    costs: km,
    durations: minutes,
    stops: doors.map((_, place) => ({ place })),
    jobs: range(ORDERS).map((pickup) => ({ pickup, delivery: ORDERS + pickup })),
    vans: [{ start: 0 }],
  });
}

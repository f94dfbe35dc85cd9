import type { INestApplicationContext } from '@nestjs/common';
import { range } from 'es-toolkit';
import { RoadNetwork } from './common/road-network.ts';
import { SolverService } from './modules/solver/services/solver.service.ts';

const ORDERS = 12;

/** Plans a made-up trip from Bucovina to England, so that no dispatcher waits for cold threads. */
export async function warmUp(app: INestApplicationContext) {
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

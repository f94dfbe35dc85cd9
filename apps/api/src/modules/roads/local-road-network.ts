import { overDistinctPoints } from '@drumbun/roads/matrix';
import { Streets } from '@drumbun/roads/streets/streets';
import type { Point, RoadLeg, RoadMatrix } from '@drumbun/roads/types';
import type { OnApplicationShutdown } from '@nestjs/common';
import type { RoadNetwork } from '../../common/road-network.ts';
import { workerPool } from '../../common/worker-pool.ts';

const mainRoadsPool = <Result>(maxThreads: number) =>
  workerPool<Point[], Result>('main-roads.worker', import.meta.url, {
    maxThreads,
    staysWarm: true,
  });

/** The bundled main roads, under whatever streets the operator has imported. */
export class LocalRoadNetwork implements RoadNetwork, OnApplicationShutdown {
  private readonly matrixPool = mainRoadsPool<RoadMatrix>(2);
  // Apart, so that a driver's action never queues behind a day plan's matrix.
  private readonly legsPool = mainRoadsPool<RoadLeg[]>(1);
  private readonly streets: Streets;

  constructor(dataDir: string) {
    this.streets = new Streets(dataDir);
  }

  matrix(stops: Point[]) {
    return overDistinctPoints(stops, async (points) =>
      this.streets.refineMatrix(points, await this.matrixPool.run(points, { name: 'matrix' })),
    );
  }

  async legs(stops: Point[]) {
    const points = stops.map(({ lat, lon }) => ({ lat, lon }));
    return this.streets.refineLegs(points, await this.legsPool.run(points, { name: 'legs' }));
  }

  onApplicationShutdown() {
    return Promise.all([this.matrixPool.destroy(), this.legsPool.destroy()]);
  }
}

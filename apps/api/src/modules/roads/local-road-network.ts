import { overDistinctPoints } from '@drumbun/roads/matrix';
import { Streets } from '@drumbun/roads/streets/streets';
import type { Point, RoadLeg, RoadMatrix } from '@drumbun/roads/types';
import type { OnApplicationShutdown } from '@nestjs/common';
import type { RoadNetwork } from '../../common/road-network.ts';
import { workerPool } from '../../common/worker-pool.ts';

/** The bundled main roads, under whatever streets the operator has imported. */
export class LocalRoadNetwork implements RoadNetwork, OnApplicationShutdown {
  private readonly mainRoads = workerPool<Point[], unknown>('main-roads.worker', import.meta.url);
  private readonly streets: Streets;

  constructor(dataDir: string) {
    this.streets = new Streets(dataDir);
  }

  matrix(stops: Point[]) {
    return overDistinctPoints(stops, async (points) =>
      this.streets.refineMatrix(points, await this.onMainRoads<RoadMatrix>('matrix', points)),
    );
  }

  async legs(stops: Point[]) {
    const points = stops.map(({ lat, lon }) => ({ lat, lon }));
    return this.streets.refineLegs(points, await this.onMainRoads<RoadLeg[]>('legs', points));
  }

  onApplicationShutdown() {
    return this.mainRoads.destroy();
  }

  private onMainRoads<Result>(name: keyof RoadNetwork, points: Point[]) {
    return this.mainRoads.run(points, { name }) as Promise<Result>;
  }
}

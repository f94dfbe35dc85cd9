import { overDistinctPoints } from '@drumbun/roads/matrix';
import type { Point, RoadLeg, RoadMatrix } from '@drumbun/roads/types';
import type { OnApplicationShutdown } from '@nestjs/common';
import type { RoadNetwork } from '../../common/road-network.ts';
import { workerPool } from '../../common/worker-pool.ts';

export class LocalRoadNetwork implements RoadNetwork, OnApplicationShutdown {
  private readonly mainRoads = workerPool<Point[], unknown>('main-roads.worker', import.meta.url);

  matrix(points: Point[]) {
    return overDistinctPoints(points, (distinct) =>
      this.onMainRoads<RoadMatrix>('matrix', distinct),
    );
  }

  legs(points: Point[]) {
    return this.onMainRoads<RoadLeg[]>('legs', points);
  }

  onApplicationShutdown() {
    return this.mainRoads.destroy();
  }

  private onMainRoads<Result>(name: keyof RoadNetwork, points: Point[]) {
    const bare = points.map(({ lat, lon }) => ({ lat, lon }));
    return this.mainRoads.run(bare, { name }) as Promise<Result>;
  }
}

import type { Tile } from '@drumbun/shared/contracts/places';
import { AppError } from '@drumbun/shared/errors/app-error';
import { Injectable, type OnApplicationShutdown } from '@nestjs/common';
import { Config } from '../../../common/config.ts';
import { workerPool } from '../../../common/worker-pool.ts';
import type { TileRequest } from './base-map.worker.ts';

const MAX_WAITING_TILES = 500;

@Injectable()
export class BaseMapService implements OnApplicationShutdown {
  private readonly pool = workerPool<TileRequest, string>('base-map.worker', import.meta.url);

  constructor(private readonly config: Config) {}

  draw(tile: Tile): Promise<string> {
    if (this.pool.queueSize >= MAX_WAITING_TILES) throw new AppError('THROTTLED');
    return this.pool.run({ tile, dataDir: this.config.env.DATA_DIR });
  }

  onApplicationShutdown() {
    return this.pool.destroy();
  }
}

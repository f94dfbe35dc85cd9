import { systemApi } from '@drumbun/shared/contracts/system';
import { AppError } from '@drumbun/shared/errors/app-error';
import { Controller } from '@nestjs/common';
import { Database } from '../../common/database/database.ts';
import { Endpoint } from '../../common/http/endpoint.ts';

@Controller()
export class HealthController {
  constructor(private readonly db: Database) {}

  @Endpoint(systemApi.health)
  health() {
    return Promise.resolve();
  }

  @Endpoint(systemApi.ready)
  async ready() {
    await this.db.unscoped.execute('select').catch(() => {
      throw new AppError('UNREACHABLE');
    });
  }
}

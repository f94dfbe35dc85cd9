import { liveApi } from '@drumbun/shared/contracts/live';
import { Controller } from '@nestjs/common';
import { Endpoint } from '../../common/http/endpoint.ts';
import { LiveService } from './services/live.service.ts';

@Controller()
export class LiveController {
  constructor(private readonly live: LiveService) {}

  @Endpoint(liveApi.vans)
  vans() {
    return this.live.vans();
  }

  @Endpoint(liveApi.attention)
  attention() {
    return this.live.attention();
  }
}

import { pushesApi } from '@drumbun/shared/contracts/pushes';
import { Controller } from '@nestjs/common';
import { SignedIn, type Caller } from '../../common/http/caller.ts';
import { Endpoint, Input, type In } from '../../common/http/endpoint.ts';
import { PushesService } from './services/pushes.service.ts';

@Controller()
export class PushesController {
  constructor(private readonly pushes: PushesService) {}

  @Endpoint(pushesApi.poll)
  poll(@SignedIn() caller: Caller) {
    return this.pushes.poll(caller);
  }

  @Endpoint(pushesApi.acknowledge)
  acknowledge(@SignedIn() caller: Caller, @Input() { body }: In<typeof pushesApi.acknowledge>) {
    return this.pushes.acknowledge(caller, body.ids);
  }

  @Endpoint(pushesApi.send)
  send(@Input() { body }: In<typeof pushesApi.send>) {
    return this.pushes.sendDirect(body);
  }
}

import { labelsApi } from '@drumbun/shared/contracts/labels';
import { Controller } from '@nestjs/common';
import { SignedIn, type Caller } from '../../common/http/caller.ts';
import { Endpoint, Input, type In } from '../../common/http/endpoint.ts';
import { LabelsService } from './services/labels.service.ts';

@Controller()
export class LabelsController {
  constructor(private readonly labels: LabelsService) {}

  @Endpoint(labelsApi.ofOrder)
  ofOrder(@SignedIn() caller: Caller, @Input() { params, query }: In<typeof labelsApi.ofOrder>) {
    return this.labels.ofOrder(caller, params.id, query);
  }

  @Endpoint(labelsApi.ofRoute)
  ofRoute(@SignedIn() caller: Caller, @Input() { params, query }: In<typeof labelsApi.ofRoute>) {
    return this.labels.ofRoute(caller, params.id, query);
  }

  @Endpoint(labelsApi.loadingList)
  loadingList(
    @SignedIn() caller: Caller,
    @Input() { params, query }: In<typeof labelsApi.loadingList>,
  ) {
    return this.labels.loadingList(caller, params.id, query.format);
  }

  @Endpoint(labelsApi.manifest)
  manifest(@SignedIn() caller: Caller, @Input() { params, query }: In<typeof labelsApi.manifest>) {
    return this.labels.manifest(caller, params.id, query.format);
  }
}

import { pieceChecksApi } from '@drumbun/shared/contracts/piece-checks';
import { Controller } from '@nestjs/common';
import { SignedIn, type Caller } from '../../common/http/caller.ts';
import { Endpoint, Input, type In } from '../../common/http/endpoint.ts';
import { PieceChecksService } from './services/piece-checks.service.ts';

@Controller()
export class PieceChecksController {
  constructor(private readonly checks: PieceChecksService) {}

  @Endpoint(pieceChecksApi.record)
  record(@SignedIn() caller: Caller, @Input() { params, body }: In<typeof pieceChecksApi.record>) {
    return this.checks.record(caller, params.id, body);
  }

  @Endpoint(pieceChecksApi.unload)
  unload(@SignedIn() caller: Caller, @Input() { params, body }: In<typeof pieceChecksApi.unload>) {
    return this.checks.unload(caller, params.id, body);
  }
}

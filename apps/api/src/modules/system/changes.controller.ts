import { HEARTBEAT_MS, systemApi } from '@drumbun/shared/contracts/system';
import { Controller, Res } from '@nestjs/common';
import type { Response } from 'express';
import { takeUntil, timer } from 'rxjs';
import { Changes } from '../../common/changes.ts';
import { SignedIn, type Caller } from '../../common/http/caller.ts';
import { Endpoint, OwnTransactions } from '../../common/http/endpoint.ts';

/** A client has to come back this often, and so shows that it still has access. */
const STREAM_LIFETIME_MS = 15 * 60_000;

@Controller()
export class ChangesController {
  constructor(private readonly changes: Changes) {}

  @Endpoint(systemApi.changes)
  @OwnTransactions()
  stream(@SignedIn() caller: Caller, @Res() response: Response) {
    response.writeHead(200, {
      'Content-Type': 'text/event-stream',
      'Cache-Control': 'no-store, no-transform',
      'X-Accel-Buffering': 'no',
      Connection: 'close',
    });
    const send = (topics: readonly string[]) =>
      response.write(`data: ${JSON.stringify(topics)}\n\n`);

    const subscription = this.changes
      .watch(caller.companyId)
      .pipe(takeUntil(timer(STREAM_LIFETIME_MS)))
      .subscribe({ next: send, complete: () => response.end() });
    subscription.add(timer(0, HEARTBEAT_MS).subscribe(() => send([])));
    response.on('close', () => subscription.unsubscribe());
  }
}

import {
  Injectable,
  type CallHandler,
  type ExecutionContext,
  type NestInterceptor,
} from '@nestjs/common';
import { from, lastValueFrom } from 'rxjs';
import { Changes } from '../changes.ts';
import { Database } from '../database/database.ts';
import { httpRequestOf } from './caller.ts';
import { contractOf, ownsTransactions } from './endpoint.ts';
import { receiveUpload } from './upload.ts';

/** Runs a handler for its caller's company, announces what it changed and wraps its answer. */
@Injectable()
export class EndpointInterceptor implements NestInterceptor {
  constructor(
    private readonly db: Database,
    private readonly changes: Changes,
  ) {}

  async intercept(context: ExecutionContext, next: CallHandler<unknown>) {
    const handler = context.getHandler();
    const contract = contractOf(handler);
    const { caller } = httpRequestOf(context);
    // Before the transaction, or a phone on a weak signal would hold a connection for minutes.
    if (contract?.upload) await receiveUpload(context, contract.upload.maxBytes);

    const answer = async () => {
      const data = await lastValueFrom(next.handle());
      if (caller && contract?.changes) await this.changes.announce(contract.changes);
      return contract?.response === 'raw' ? data : { success: true, data: data ?? null };
    };

    if (!caller) return from(answer());
    if (ownsTransactions(handler)) return from(this.db.forCompany(caller.companyId, answer));
    return from(
      contract?.method === 'GET'
        ? this.db.readFor(caller.companyId, answer)
        : this.db.transactionFor(caller.companyId, answer),
    );
  }
}

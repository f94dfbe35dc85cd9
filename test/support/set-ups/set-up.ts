import type { Contract, RequestOf } from '@drumbun/shared/contracts/endpoint';
import type { z } from 'zod';
import type { Client } from '../../../dev/client.ts';
import type { BusyCompany } from '../busy-company.ts';
import type { TestServer } from '../server.ts';

/** A request that its endpoint will accept, once. */
export interface Ready<Request = object> {
  request: Request;
  /** The company's admin by default. */
  by?: Pick<Client, 'send'>;
  /** Where the contract leaves the body's shape to a provider. */
  body?: z.ZodType;
  /** Takes back what would affect other companies. */
  undo?(): Promise<unknown>;
}

type SetUp<Request> = (
  company: BusyCompany,
  server: TestServer,
) => Ready<Request> | Promise<Ready<Request>>;

export const setUp = <C extends Contract>(
  contract: C,
  prepare: SetUp<RequestOf<C>>,
): [Contract, SetUp<object>] => [contract, prepare];

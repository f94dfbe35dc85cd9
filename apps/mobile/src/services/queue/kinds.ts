import { doorOrdersApi } from '@drumbun/shared/contracts/door-orders';
import type { Contracts, RequestOf } from '@drumbun/shared/contracts/endpoint';
import { expensesApi } from '@drumbun/shared/contracts/expenses';
import { messagesApi } from '@drumbun/shared/contracts/messages';
import { ordersApi } from '@drumbun/shared/contracts/orders';
import { paymentsApi } from '@drumbun/shared/contracts/payments';
import { photosApi } from '@drumbun/shared/contracts/photos';
import { pieceChecksApi } from '@drumbun/shared/contracts/piece-checks';
import { routesApi } from '@drumbun/shared/contracts/routes';
import { stopsApi } from '@drumbun/shared/contracts/stops';
import type { Bytes } from '../device';
import type { Refusal } from './refusal';

/** What can wait for a connection. Each call must be safe to repeat, and a name is never changed. */
export const QUEUED_CALLS = {
  start: routesApi.start,
  finish: routesApi.finish,
  order: doorOrdersApi.take,
  photo: photosApi.upload,
  action: stopsApi.act,
  payment: paymentsApi.record,
  expense: expensesApi.record,
  weight: ordersApi.reweigh,
  pin: ordersApi.movePin,
  scan: pieceChecksApi.record,
  message: messagesApi.send,
} satisfies Contracts;

export type Kind = keyof typeof QUEUED_CALLS;

type Call<K extends Kind> = {
  [Each in K]: {
    kind: Each;
    request: RequestOf<(typeof QUEUED_CALLS)[Each]>;
    /** Whom it concerns, for the list of what is waiting; the route may be gone by then. */
    about?: string;
  };
}[K];

export type NewItem = Call<Kind> & { file?: { name: string; content: Bytes } };

export type QueuedItem<K extends Kind = Kind> = Call<K> & {
  id: string;
  /** Shared by the items of one tap, which are undone together. */
  tapId: string;
  position: number;
  at: string;
  fileName?: string;
  /** `sent` lasts until the saved copy of the routes shows what the item did. */
  state: 'waiting' | 'sent' | 'rejected';
  rejection?: Refusal;
};

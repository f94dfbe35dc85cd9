import type { Point } from '@drumbun/shared/contracts/common';
import type { OrderFields } from '@drumbun/shared/contracts/order';
import type { Weighing } from '@drumbun/shared/contracts/orders';
import type { NewPayment } from '@drumbun/shared/contracts/payments';
import type { Photo } from '@drumbun/shared/contracts/photos';
import type { PieceCheck } from '@drumbun/shared/contracts/piece-checks';
import type { StopAction } from '@drumbun/shared/contracts/stops';
import { destinationOf } from '@drumbun/shared/rules/door-order';
import type { Bytes } from '../../../services/device';
import { newId } from '../../../services/newId';
import { photoFileName } from '../../../services/photos';
import type { NewItem } from '../../../services/queue/kinds';
import { owedAt } from './money';
import { labelOf, type Job } from './visits';
import type { WorkedRoute } from './workedRoute';

export const tapTime = () => new Date().toISOString();

export const routeItem = (kind: 'start' | 'finish', id: string, about: string): NewItem => ({
  kind,
  about,
  request: { params: { id }, body: { at: tapTime() } },
});

export function doorOrderItem(route: WorkedRoute, fields: OrderFields): NewItem {
  const parcels = fields.parcels.map((parcel) => ({ ...parcel, id: newId() }));
  const body = {
    order: { ...fields, id: newId(), parcels },
    at: tapTime(),
    pickup: { id: newId() },
    drop: { id: newId() },
    destination: destinationOf(route, fields.recipient.country),
  };
  const about = `${fields.sender.name} → ${fields.recipient.name}`;
  return { kind: 'order', about, request: { params: { id: route.id }, body } };
}

export const actionItem = (job: Job, action: Omit<StopAction, 'id' | 'at'>): NewItem => ({
  kind: 'action',
  about: labelOf(job),
  request: { params: { id: job.stop.id }, body: { ...action, id: newId(), at: tapTime() } },
});

export interface PhotoTarget {
  stopId: string;
  about: string;
}

export const targetOf = (job: Job): PhotoTarget => ({ stopId: job.stop.id, about: labelOf(job) });

export function photoItem({ stopId, about }: PhotoTarget, kind: Photo['kind'], content: Bytes) {
  const id = newId();
  return {
    kind: 'photo',
    about,
    request: { body: { id, stopId, kind, takenAt: tapTime() } },
    file: { name: photoFileName(id), content },
  } satisfies NewItem;
}

type Offer = Pick<NewPayment, 'amount' | 'currency' | 'method' | 'covers' | 'confirmed'>;

export function paymentItem(job: Job, offer: Offer): NewItem {
  const place = { orderId: job.order.id, stopId: job.stop.id };
  const body = { ...offer, ...place, id: newId(), recordedAt: tapTime(), owedSeen: owedAt(job) };
  return { kind: 'payment', about: labelOf(job), request: { body } };
}

export const weightItem = (job: Job, parcels: Weighing['parcels']): NewItem => ({
  kind: 'weight',
  about: labelOf(job),
  request: { params: { id: job.order.id }, body: { id: newId(), at: tapTime(), parcels } },
});

export const pieceCheckItem = ({ id, name }: WorkedRoute, body: PieceCheck): NewItem => ({
  kind: 'scan',
  about: name,
  request: { params: { id }, body },
});

export const pinItems = (jobs: Job[], { lat, lon }: Point) =>
  jobs.flatMap((job): NewItem | [] => {
    const { side, orderId } = job.stop;
    if (!side) return [];
    const request = { params: { id: orderId }, body: { side, lat, lon } };
    return { kind: 'pin', about: labelOf(job), request };
  });

import { randomUUID } from 'node:crypto';
import { ordersApi } from '@drumbun/shared/contracts/orders';
import { paymentsApi } from '@drumbun/shared/contracts/payments';
import { photosApi } from '@drumbun/shared/contracts/photos';
import { stopsApi, type Stop } from '@drumbun/shared/contracts/stops';
import { owedBy } from '@drumbun/shared/rules/owed';
import { isByVan, SUCCESS_AT } from '@drumbun/shared/rules/stops';
import { Client } from '../client.ts';
import { parcelPhoto } from './pictures.ts';

/** Does what a driver does at a stop: the photo, the money and the tap. */
export async function workStop(driver: Client, stop: Stop, at: string, { paid = true } = {}) {
  const { id: stopId, orderId, side, kind } = stop;
  if (kind === 'pickup' && isByVan(stop))
    await driver.call(photosApi.upload, {
      body: { id: randomUUID(), stopId, takenAt: at },
      file: await parcelPhoto(),
    });

  const order = await driver.call(ordersApi.get, { params: { id: orderId } });
  const amount = side ? owedBy(order, order.payments, side) : 0;
  if (paid && (amount > 0 || (kind === 'delivery' && order.paymentMethod === 'free'))) {
    await driver.call(paymentsApi.record, {
      body: {
        id: randomUUID(),
        orderId,
        stopId,
        amount,
        currency: order.currency,
        method: order.paymentMethod,
        recordedAt: at,
      },
    });
  }

  const receiverName = side && kind === 'delivery' ? order[side].name : undefined;
  await driver.call(stopsApi.act, {
    params: stop,
    body: { id: randomUUID(), action: SUCCESS_AT[kind], at, receiverName },
  });
}

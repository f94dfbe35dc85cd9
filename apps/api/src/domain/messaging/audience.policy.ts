import type { Side } from '@drumbun/shared/contracts/common';
import type { Notification } from '@drumbun/shared/contracts/notifications';
import type { Order } from '@drumbun/shared/contracts/order';
import type { Stop } from '@drumbun/shared/contracts/stops';
import { isOpen } from '@drumbun/shared/rules/stops';
import { uniqBy } from 'es-toolkit';

/** Who hears of an event, and how. Someone who sends a parcel to themselves hears once. */
export function audienceOf(
  order: Pick<Order, Side>,
  event: Notification['event'],
  sideAtStop: Side = 'recipient',
): Pick<Notification, 'side' | 'channel'>[] {
  const sides: Side[] = event === 'on_the_way' ? [sideAtStop] : ['sender', 'recipient'];
  const mailed = event === 'delivered' ? sides.filter((side) => order[side].email) : [];
  return [
    ...uniqBy(sides, (side) => order[side].phone).map((side) => ({
      side,
      channel: 'whatsapp' as const,
    })),
    ...uniqBy(mailed, (side) => order[side].email).map((side) => ({
      side,
      channel: 'email' as const,
    })),
  ];
}

/** False once a late sync, a replan or a correction has overtaken the message. */
export function isStillTrue(
  event: Notification['event'],
  order: Pick<Order, 'status' | 'holder'>,
  stop: { state: Stop['state']; voidedAt: string | null } | null,
) {
  if (event === 'delivered') return order.status === 'delivered';
  if (event === 'picked_up') return order.holder.kind !== 'sender';
  return !!stop && !stop.voidedAt && isOpen(stop);
}

import type { Order, Party } from '@drumbun/shared/contracts/order';
import { endsOf } from '@drumbun/shared/rules/address';
import { pointOf } from '@drumbun/shared/rules/geo';
import { isWithCustomer } from '@drumbun/shared/rules/order-state';
import type { Pin } from '../../../components/map/pins';

/** The doors that a route through these orders would call at. */
export function doorPinsOf(orders: readonly Order[], toDepotId: string | null, color: string) {
  return orders.flatMap((order) => {
    const { from, to } = endsOf(order);
    const pinAt = (party: Party, shape: Pin['shape']): Pin[] => {
      const point = pointOf(party);
      return point ? [{ ...point, id: order.id + shape, title: party.name, shape, color }] : [];
    };
    return [
      ...(isWithCustomer(order.holder) ? pinAt(from, 'ring') : []),
      ...(toDepotId ? [] : pinAt(to, 'disc')),
    ];
  });
}

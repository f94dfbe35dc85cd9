import type { Depot } from '@drumbun/shared/contracts/fleet';
import type { Order } from '@drumbun/shared/contracts/order';
import { distanceKm, pointOf } from '@drumbun/shared/rules/geo';

/** The depot closest to where these parcels are now. */
export function nearestDepot(depots: readonly Depot[], orders: readonly Order[]) {
  const places = orders.flatMap(({ holder, sender, recipient }) => {
    if (holder.kind === 'depot') return depots.filter(({ id }) => id === holder.id);
    // One that is left on a van or with a partner has usually failed at its recipient's door.
    return pointOf(holder.kind === 'sender' ? sender : recipient) ?? [];
  });
  const totals = depots.map((depot) => places.reduce((km, at) => km + distanceKm(depot, at), 0));
  return depots[totals.indexOf(Math.min(...totals))];
}

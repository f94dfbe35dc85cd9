import type { Role } from '@drumbun/shared/contracts/common';
import type { PushTarget } from '../../../services/push';

/** The screen that a tap on a notification opens. */
export function screenFor({ kind, routeId, orderId }: PushTarget, role: Role) {
  if (!routeId) return '/messages';
  if (kind === 'message') return `/messages/${routeId}`;
  if (role === 'driver') return '/my-route';
  if (orderId) return `/orders/${orderId}`;
  return kind === 'reminder' ? `/routes/${routeId}/history` : `/routes/${routeId}`;
}

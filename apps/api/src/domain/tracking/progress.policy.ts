import type { Order } from '@drumbun/shared/contracts/order';
import type { OrderEvent } from '@drumbun/shared/contracts/order-events';
import { eventsThatCount } from '@drumbun/shared/rules/order-state';

export type Stage =
  | 'registered'
  | 'pickup_planned'
  | 'pickup_failed'
  | 'picked_up'
  | 'in_transit'
  | 'at_depot'
  | 'with_partner'
  | 'out_for_delivery'
  | 'delivery_failed'
  | 'delivered'
  | 'returning'
  | 'returned'
  | 'cancelled';

/** Where a parcel stands, in the terms that its customers think in. */
export function stageOf(order: Pick<Order, 'status' | 'tab' | 'holder' | 'returning'>): Stage {
  const { status, tab, holder, returning } = order;
  if (status === 'cancelled' || status === 'returned' || status === 'delivered') return status;
  if (returning) return 'returning';
  if (status === 'failed') return tab === 'pickup' ? 'pickup_failed' : 'delivery_failed';
  if (status === 'new') return 'registered';
  if (status === 'assigned') return 'pickup_planned';
  if (tab === 'delivery') return 'out_for_delivery';
  return holder.kind === 'partner' ? 'with_partner' : status;
}

/** Each point of the progress line: the stages spent at it, and the events that reach it. */
const MILESTONES = {
  registered: { stages: ['registered', 'pickup_planned', 'pickup_failed'], events: ['created'] },
  picked_up: { stages: ['picked_up'], events: ['picked_up'] },
  in_transit: {
    stages: ['in_transit', 'at_depot', 'with_partner'],
    events: ['moved_on', 'at_depot', 'loaded', 'handed_to_partner'],
  },
  out_for_delivery: {
    stages: ['out_for_delivery', 'delivery_failed'],
    events: ['out_for_delivery'],
  },
  delivered: { stages: ['delivered'], events: ['delivered'] },
  returning: { stages: ['returning'], events: ['return_requested'] },
  returned: { stages: ['returned'], events: ['returned'] },
} satisfies Record<string, { stages: Stage[]; events: OrderEvent['type'][] }>;
export type Milestone = keyof typeof MILESTONES;

const OUTWARD: Milestone[] = [
  'registered',
  'picked_up',
  'in_transit',
  'out_for_delivery',
  'delivered',
];
const HOMEWARD: Milestone[] = ['registered', 'picked_up', 'returning', 'returned'];

export function progressOf(
  stage: Stage,
  events: Pick<OrderEvent, 'id' | 'type' | 'at' | 'data'>[],
) {
  const line = stage === 'returning' || stage === 'returned' ? HOMEWARD : OUTWARD;
  const current = line.findIndex((name) => MILESTONES[name].stages.some((each) => each === stage));
  const counted = eventsThatCount(events);
  const times = line.slice(0, current + 1).map((name) =>
    counted
      .filter(({ type }) => MILESTONES[name].events.some((t) => t === type))
      .map(({ at }) => at)
      .sort()
      .at(name === 'in_transit' ? 0 : -1),
  );

  return line.map((milestone, index) => {
    const at = times[index];
    // A delivery can be the next stop before the van has left the pickup; times never run backwards.
    const inOrder = at && times.slice(index + 1).every((later) => !later || at <= later);
    const state = index < current ? 'passed' : index === current ? 'current' : 'ahead';
    return { milestone, state, at: inOrder ? at : null };
  });
}

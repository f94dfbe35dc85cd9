import type { OrderStatus } from '@drumbun/shared/contracts/order';
import type { RouteStatus } from '@drumbun/shared/contracts/route';
import { useCommonText } from '../i18n/common';
import type { Tone } from '../theme/theme';
import { Pill } from './ui/Pill';

const ORDER_TONES: Record<OrderStatus, Tone> = {
  new: 'warning',
  assigned: 'calm',
  picked_up: 'calm',
  in_transit: 'calm',
  at_depot: 'warning',
  delivered: 'quiet',
  failed: 'urgent',
  returned: 'quiet',
  cancelled: 'quiet',
};
const ROUTE_TONES: Record<RouteStatus, Tone> = {
  draft: 'warning',
  assigned: 'calm',
  active: 'calm',
  finished: 'warning',
  closed: 'quiet',
};

export function OrderStatusPill({ status }: { status: OrderStatus }) {
  const common = useCommonText();
  return <Pill tone={ORDER_TONES[status]} label={common(`order.${status}`)} />;
}

export function RouteStatusPill({ status }: { status: RouteStatus }) {
  const common = useCommonText();
  return <Pill tone={ROUTE_TONES[status]} label={common(`route.${status}`)} />;
}

import type { Order } from '@drumbun/shared/contracts/order';
import { Text } from '../../../components/ui/Text';
import { useFormat } from '../../../i18n/useFormat';
import { colors } from '../../../theme/theme';
import { needsLocating } from '../model/places';
import { useOrdersText } from '../text';

/** What holds an order up, or else when the van is expected. */
export function OrderOutlook({ order }: { order: Order }) {
  const t = useOrdersText();
  const format = useFormat();
  if (needsLocating(order)) {
    return (
      <Text variant="caption" color={colors.dangerDark}>
        {t('unlocated')}
      </Text>
    );
  }
  const { eta, holder, returning } = order;
  const toSender = holder.kind === 'sender' || (returning && holder.kind !== 'recipient');
  const zone = (toSender ? order.sender : order.recipient).timeZone ?? undefined;
  return (
    eta && (
      <Text variant="caption" muted>
        {t('eta', { time: format.dateTime(eta, zone) })}
      </Text>
    )
  );
}

import { Banner } from '../../../../components/ui/Banner';
import { useFormat } from '../../../../i18n/useFormat';
import type { OrderChoice } from '../../hooks/useOrderChoice';
import { useBuilderText } from '../../text';

/** Says so when the list stops short of the oldest waiting orders, and offers them. */
export function OlderOrders({ choice: { cutAt, showOlder } }: { choice: OrderChoice }) {
  const t = useBuilderText();
  const format = useFormat();
  if (!cutAt) return null;
  return (
    <Banner
      tone="warning"
      text={t('onlyNewest', { limit: format.number(cutAt) })}
      action={showOlder && { label: t('showOlder'), onPress: showOlder }}
    />
  );
}

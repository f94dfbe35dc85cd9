import type { Side } from '@drumbun/shared/contracts/common';
import type { OrderDetail } from '@drumbun/shared/contracts/orders';
import { addressOf } from '@drumbun/shared/rules/address';
import { whatsAppLink } from '@drumbun/shared/rules/links';
import { canCancel } from '@drumbun/shared/rules/order-state';
import { formatPhone } from '@drumbun/shared/rules/phone';
import { router } from 'expo-router';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Phone from 'lucide-react-native/icons/phone';
import { PlaceLine } from '../../../components/PlaceLine';
import { Banner } from '../../../components/ui/Banner';
import { Button } from '../../../components/ui/Button';
import { Card } from '../../../components/ui/Card';
import { Column, Row } from '../../../components/ui/Layout';
import { Pill } from '../../../components/ui/Pill';
import { Text } from '../../../components/ui/Text';
import { useCommonText } from '../../../i18n/common';
import { dotted } from '../../../i18n/dotted';
import { useFormat } from '../../../i18n/useFormat';
import { useServices } from '../../../services/Services';
import { useOrderText } from '../text/order';

export function PartyCard({ order, side }: { order: OrderDetail; side: Side }) {
  const t = useOrderText();
  const common = useCommonText();
  const format = useFormat();
  const { openLink } = useServices();
  const party = order[side];
  const { name, phone } = party;
  const requested = side === 'sender' ? order.requestedPickup : order.requestedDelivery;
  const local = (moment: string) => ({
    time: format.dateTime(moment, party.timeZone ?? undefined),
  });
  const wishes = [
    requested?.from && t('notBefore', local(requested.from)),
    requested?.to && t('notAfter', local(requested.to)),
    !order.contacts[side].whatsappUpdates && t('optedOut'),
  ].filter((wish) => typeof wish === 'string');

  // An erased customer has no number.
  const ways = !!phone && (
    <>
      <Button
        iconOnly
        icon={Phone}
        label={t('call', { name })}
        onPress={() => openLink(`tel:${phone}`)}
      />
      <Button
        iconOnly
        icon={MessageCircle}
        label={t('chat', { name })}
        onPress={() => openLink(whatsAppLink(phone))}
      />
    </>
  );

  return (
    <Card gap="sm" title={common(`side.${side}`)} action={ways}>
      <Column gap="none">
        <Text variant="strong" selectable>
          {name}
        </Text>
        <Text selectable>{addressOf(party)}</Text>
        <Text muted selectable>
          {dotted([formatPhone(phone), party.email])}
        </Text>
      </Column>
      <PlaceLine place={party} />
      {party.lat === null && canCancel(order) && (
        <Banner
          tone="warning"
          text={t('unlocated')}
          action={{ label: t('fix'), onPress: () => router.push(`/orders/${order.id}/edit`) }}
        />
      )}
      {wishes.length > 0 && (
        <Row wrap>
          {wishes.map((wish) => (
            <Pill key={wish} tone="warning" label={wish} />
          ))}
        </Row>
      )}
    </Card>
  );
}

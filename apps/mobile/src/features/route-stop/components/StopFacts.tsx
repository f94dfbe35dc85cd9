import type { RequestedWindow } from '@drumbun/shared/contracts/order';
import { addressOf } from '@drumbun/shared/rules/address';
import { formatPhone } from '@drumbun/shared/rules/phone';
import { isOpen, requestedAt } from '@drumbun/shared/rules/stops';
import { router } from 'expo-router';
import Package from 'lucide-react-native/icons/package';
import Phone from 'lucide-react-native/icons/phone';
import { Button } from '../../../components/ui/Button';
import { Column, Row } from '../../../components/ui/Layout';
import { Text } from '../../../components/ui/Text';
import { useFormat } from '../../../i18n/useFormat';
import { useServices } from '../../../services/Services';
import { StopPills } from '../../routes/components/StopPills';
import { StopTime } from '../../routes/components/StopTime';
import type { Visit } from '../../routes/model/visits';
import { useStopText } from '../text';

/** `onLeave` is called before another screen opens. */
export function StopFacts({ visit, onLeave }: { visit: Visit; onLeave(): void }) {
  const t = useStopText();
  const format = useFormat();
  const { openLink } = useServices();
  const { stop, party, orders } = visit;
  const requested = orders[0] && requestedAt(stop, orders[0]);

  function inWords({ from, to }: RequestedWindow) {
    const times = [from, to].flatMap((at) => (at ? format.dateTime(at, stop.timeZone) : []));
    const time = times.join(' – ');
    return from && to ? time : t(from ? 'from' : 'by', { time });
  }

  function openOrder(id: string) {
    onLeave();
    router.push(`/orders/${id}`);
  }

  return (
    <>
      <Row align="flex-start" gap="lg">
        <Column grow gap="xs">
          {party && <Text selectable>{addressOf(party)}</Text>}
          {requested && !!(requested.from ?? requested.to) && (
            <Text variant="small" muted>
              {t('requested', { window: inWords(requested) })}
            </Text>
          )}
          <StopPills visit={visit} />
        </Column>
        <StopTime at={isOpen(stop) ? stop.eta : stop.arrivedAt} zone={stop.timeZone} />
      </Row>
      <Row wrap>
        {party && (
          <Button
            icon={Phone}
            label={formatPhone(party.phone)}
            onPress={() => openLink(`tel:${party.phone}`)}
          />
        )}
        {orders.map(({ id, awb }) => (
          <Button key={id} tone="quiet" icon={Package} label={awb} onPress={() => openOrder(id)} />
        ))}
      </Row>
    </>
  );
}

import type { OrderEvent } from '@drumbun/shared/contracts/order-events';
import { eventsThatCount } from '@drumbun/shared/rules/order-state';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../../components/ui/Card';
import { Column, Row } from '../../../components/ui/Layout';
import { Text } from '../../../components/ui/Text';
import { useCommonText } from '../../../i18n/common';
import { dotted } from '../../../i18n/dotted';
import { useFormat } from '../../../i18n/useFormat';
import { colors, radius, space, tones } from '../../../theme/theme';
import { useFieldNames } from '../hooks/useFieldNames';
import { useTimelineText } from '../text/timeline';

const LATE_SYNC_MINUTES = 15;
const SETBACKS: OrderEvent['type'][] = [
  'pickup_failed',
  'delivery_failed',
  'pieces_missing',
  'cancelled',
];

export function HistoryCard({ events }: { events: OrderEvent[] }) {
  const t = useTimelineText();
  const counted = eventsThatCount(events);
  return (
    <Card title={t('title')}>
      <View role="list">
        {[...events].reverse().map((event) => (
          <Entry
            key={event.id}
            event={event}
            struck={!counted.includes(event)}
            oldest={event === events[0]}
          />
        ))}
      </View>
    </Card>
  );
}

function Entry({ event, struck, oldest }: { event: OrderEvent; struck: boolean; oldest: boolean }) {
  const t = useTimelineText();
  const common = useCommonText();
  const format = useFormat();
  const fieldNames = useFieldNames();
  const { type, data, at, receivedAt } = event;
  const what = dotted([
    data.holderName,
    data.reason && common(`reason.${data.reason}`),
    data.receiverName,
    data.weightKg ? format.kg(data.weightKg) : fieldNames(data.fields),
    data.checkpoint && common(`stop.${data.checkpoint}`),
    data.pieces?.length && t('pieceNumbers', { numbers: data.pieces.join(', ') }),
    data.note,
  ]);
  const cameLate = differenceInMinutes(receivedAt, at) >= LATE_SYNC_MINUTES;
  const tone = SETBACKS.includes(type) ? 'urgent' : 'calm';

  return (
    <Row role="listitem" align="stretch" gap="md">
      <Column gap="xs" align="center">
        <View style={[styles.dot, { backgroundColor: tones[struck ? 'quiet' : tone].dot }]} />
        {!oldest && <View style={styles.rail} />}
      </Column>
      <Column grow gap="none" style={!oldest && styles.spaced}>
        <Text variant="strong" muted={struck} style={struck && styles.struck}>
          {t(type)}
        </Text>
        {!!what && <Text variant="small">{what}</Text>}
        <Text variant="small" muted>
          {dotted([
            format.dateTime(at),
            event.userName,
            cameLate && t('synced', { time: format.dateTime(receivedAt) }),
          ])}
        </Text>
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  dot: { width: 12, height: 12, marginTop: 5, borderRadius: radius.pill },
  rail: { flex: 1, width: 2, backgroundColor: colors.border },
  spaced: { paddingBottom: space.md },
  struck: { textDecorationLine: 'line-through' },
});

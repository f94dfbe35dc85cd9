import type { Sum } from '@drumbun/shared/contracts/stats';
import { StyleSheet } from 'react-native';
import { Column, Row } from '../../../components/ui/Layout';
import { Text } from '../../../components/ui/Text';
import { useFormat } from '../../../i18n/useFormat';
import { useCopy } from '../../../store/offline';
import { useQueue } from '../../../store/queue';
import { radius, space, tones, type Tone } from '../../../theme/theme';
import { cashInBag, dueAt } from '../model/money';
import type { Job } from '../model/visits';
import { useRouteText } from '../text/route';
import { useVisitText } from '../text/visit';

export function AmountDue({ jobs }: { jobs: Job[] }) {
  const t = useVisitText();
  return <Sums tone="warning" label={t('toCollect')} none={t('nothingDue')} sums={dueAt(jobs)} />;
}

export function CashInBag({ routeId }: { routeId: string }) {
  const t = useRouteText();
  const copy = useCopy();
  const queue = useQueue();
  const saved = copy?.routes.find(({ id }) => id === routeId);
  const cash = copy?.cash[routeId];
  const sums = saved && cash ? cashInBag(saved, cash, queue) : [];
  return <Sums tone="calm" label={t('cashInBag')} none={t('noCash')} sums={sums} />;
}

function Sums({
  label,
  none,
  sums,
  tone,
}: {
  label: string;
  none: string;
  sums: Sum[];
  tone: Tone;
}) {
  const format = useFormat();
  const { fill, ink } = tones[sums.length > 0 ? tone : 'quiet'];
  return (
    <Row wrap justify="space-between" style={[styles.strip, { backgroundColor: fill }]}>
      <Text variant="label" color={ink}>
        {sums.length > 0 ? label : none}
      </Text>
      <Column gap="none" align="flex-end">
        {sums.map(({ amount, currency }) => (
          <Text key={currency} variant="title" color={ink}>
            {format.money(amount, currency)}
          </Text>
        ))}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  strip: { paddingHorizontal: space.md, paddingVertical: space.sm, borderRadius: radius.md },
});

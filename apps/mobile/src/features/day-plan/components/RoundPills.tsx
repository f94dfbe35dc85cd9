import { Row } from '../../../components/ui/Layout';
import { Pill } from '../../../components/ui/Pill';
import { useCommonText } from '../../../i18n/common';
import { useFormat } from '../../../i18n/useFormat';
import { useLoadWords } from '../hooks/useLoadWords';
import type { Round } from '../model/rounds';
import { usePlanText } from '../text';

/** How full the van gets, when it is done, and whether anything is amiss. */
export function RoundPills({ round }: { round: Round }) {
  const t = usePlanText();
  const common = useCommonText();
  const format = useFormat();
  const loadOf = useLoadWords();
  const { route, endsAt, unmet } = round;
  return (
    <Row wrap gap="xs">
      <Pill tone="quiet" label={common('orders', { count: route.orders.length })} />
      <Pill tone="quiet" label={loadOf(round)} />
      {!!endsAt && (
        <Pill
          tone={round.isOvertime(endsAt) ? 'warning' : 'quiet'}
          label={t('endsAt', { when: format.dateTime(endsAt) })}
        />
      )}
      {unmet.length > 0 && <Pill tone="warning" label={t('unmet', { count: unmet.length })} />}
    </Row>
  );
}

import { dayIn } from '@drumbun/shared/rules/calendar';
import { useCommonText } from '../../../i18n/common';
import { useFormat } from '../../../i18n/useFormat';
import type { Visit } from '../../routes/model/visits';
import { paymentsAt } from '../model/takings';
import { useHistoryText } from '../text';

/** A stop's planned and actual times and its money, in words. */
export function useStopRecord(visit: Visit) {
  const t = useHistoryText();
  const common = useCommonText();
  const format = useFormat();
  const { plannedEta, arrivedAt, departedAt, timeZone } = visit.stop;
  const full = (at: string | null) => at && format.dateTime(at, timeZone);
  /** The day is left out where the column before already names it. */
  const after = (earlier: string | null, at: string | null) =>
    at && earlier && dayIn(timeZone, at) === dayIn(timeZone, earlier)
      ? format.time(at, timeZone)
      : full(at);

  function drift() {
    if (!plannedEta || !arrivedAt) return null;
    const minutes = Math.round((Date.parse(arrivedAt) - Date.parse(plannedEta)) / 60_000);
    if (minutes === 0) return t('asPlanned');
    return t(minutes > 0 ? 'behind' : 'ahead', { time: format.duration(Math.abs(minutes)) });
  }

  const payments = paymentsAt(visit);

  return {
    planned: full(plannedEta),
    arrived: after(plannedEta, arrivedAt),
    departed: after(arrivedAt, departedAt),
    drift: drift(),
    collected: payments.map(({ amount, currency }) => format.money(amount, currency)).join(' + '),
    methods: [...new Set(payments.map(({ method }) => common(`method.${method}`)))].join(', '),
  };
}

import type { Concern } from '@drumbun/shared/contracts/live';
import { useCommonText } from '../../../i18n/common';
import { useFormat } from '../../../i18n/useFormat';
import { useLiveText } from '../text';

type Words = [title: string, ...details: (string | null)[]];

export function useConcernWords(concern: Concern): Words {
  const t = useLiveText();
  const common = useCommonText();
  const format = useFormat();
  const route =
    'routeNumber' in concern
      ? [common('routeNumber', { number: concern.routeNumber }), concern.driverName]
      : [];

  switch (concern.kind) {
    case 'conflict':
      return [t('conflict'), concern.awb, ...route];
    case 'failure':
      return [t('failure'), concern.awb, concern.reason && common(`reason.${concern.reason}`)];
    case 'missing_pieces':
      return [t('missing_pieces'), concern.awb, common('pieces', { count: concern.count })];
    case 'late':
      return [t('late', { count: concern.count }), ...route];
    case 'unlocated':
      return [t('unlocated'), concern.awb, concern.address];
    case 'failed_message':
      return [t(`failed.${concern.channel}`), concern.awb, common(`side.${concern.side}`)];
    case 'silent_van':
    case 'open_route':
      return [t(concern.kind), ...route, format.dateTime(concern.at)];
  }
}

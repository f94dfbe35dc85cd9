import type { Stop } from '@drumbun/shared/contracts/stops';
import { useMemo } from 'react';
import { useCommonText } from '../../../i18n/common';
import type { Visit } from '../model/visits';
import { useRoutesText } from '../text';

/** What a visit is called in lists, on pins and in a partner's list. */
export function useVisitWords() {
  const t = useRoutesText();
  const common = useCommonText();
  return useMemo(() => {
    const kind = (stop: Stop) =>
      stop.kind === 'delivery' && stop.side === 'sender'
        ? t('return')
        : common(`stop.${stop.kind}`);
    const name = ({ party, stop }: Visit) => party?.name ?? stop.depotName ?? kind(stop);
    const where = ({ party, orders }: Visit) =>
      party
        ? (party.town ?? party.locality ?? party.address)
        : common('orders', { count: orders.length });
    const title = (visit: Visit) => `${visit.stop.seq}. ${kind(visit.stop)}: ${name(visit)}`;
    const subtitle = (visit: Visit) => `${kind(visit.stop)} · ${where(visit)}`;
    return { name, where, title, subtitle };
  }, [t, common]);
}

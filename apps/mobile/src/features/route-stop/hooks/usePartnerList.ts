import type { Route } from '@drumbun/shared/contracts/route';
import { addressOf } from '@drumbun/shared/rules/address';
import { owedBy } from '@drumbun/shared/rules/owed';
import { piecesOf } from '@drumbun/shared/rules/parcels';
import { formatPhone } from '@drumbun/shared/rules/phone';
import { isOpen } from '@drumbun/shared/rules/stops';
import { useCommonText } from '../../../i18n/common';
import { useFormat } from '../../../i18n/useFormat';
import { useCompany } from '../../../store/session';
import { useVisitWords } from '../../routes/hooks/useVisitWords';
import { kilogramsOf } from '../../routes/model/cargo';
import { visitsOf, type Visit } from '../../routes/model/visits';
import { useStopText } from '../text';

/** A partner's open stops as plain text, to paste into a chat or an email. */
export function usePartnerList(leg: Route) {
  const t = useStopText();
  const common = useCommonText();
  const format = useFormat();
  const words = useVisitWords();
  const heading = [useCompany()?.name, common('routeNumber', { number: leg.number })];

  function linesOf(visit: Visit) {
    const { stop, party, orders } = visit;
    const parcels = orders.flatMap((order) => {
      const count = piecesOf(order.parcels);
      const owed = stop.side ? owedBy(order, order.payments, stop.side) : 0;
      return [
        `${order.awb} · ${common('pieces', { count })} · ${format.kg(kilogramsOf([order]))}`,
        owed > 0 && t('toCollect', { amount: format.money(owed, order.currency) }),
        order.notes,
      ];
    });
    const contact = party ? [addressOf(party), formatPhone(party.phone)] : [];
    return [words.title(visit), ...contact, ...parcels];
  }

  const open = visitsOf(leg).filter(({ stop }) => isOpen(stop));
  return [heading, ...open.map(linesOf)]
    .map((lines) => lines.filter(Boolean).join('\n'))
    .join('\n\n');
}

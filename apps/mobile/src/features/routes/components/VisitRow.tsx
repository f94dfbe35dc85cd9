import { isOpen } from '@drumbun/shared/rules/stops';
import type { ReactNode } from 'react';
import { useFormat } from '../../../i18n/useFormat';
import { useVisitWords } from '../hooks/useVisitWords';
import { kilogramsOf } from '../model/cargo';
import type { Visit } from '../model/visits';
import { StopPills } from './StopPills';
import { StopTime } from './StopTime';
import { TimelineRow } from './TimelineRow';
import { VisitMark } from './VisitMark';

interface Props {
  visit: Visit;
  /** Nothing follows it. */
  last?: boolean;
  handle?: ReactNode;
  onPress(visit: Visit): void;
}

export function VisitRow({ visit, last, handle, onPress }: Props) {
  const format = useFormat();
  const words = useVisitWords();
  const { stop, orders } = visit;
  const at = isOpen(stop) ? stop.eta : stop.arrivedAt;
  return (
    <TimelineRow
      leg={isOpen(stop) && at ? stop : null}
      mark={<VisitMark visit={visit} />}
      title={words.name(visit)}
      subtitle={`${words.subtitle(visit)} · ${format.kg(kilogramsOf(orders))}`}
      pills={<StopPills visit={visit} />}
      time={<StopTime at={at} zone={stop.timeZone} />}
      edge={last ? 'last' : undefined}
      handle={handle}
      onPress={() => onPress(visit)}
    />
  );
}

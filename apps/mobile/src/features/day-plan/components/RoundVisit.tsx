import { Mark } from '../../../components/map/Mark';
import { rangeLabel } from '../../../components/map/pins';
import { Pill } from '../../../components/ui/Pill';
import { StopPills } from '../../routes/components/StopPills';
import { StopTime } from '../../routes/components/StopTime';
import { TimelineRow } from '../../routes/components/TimelineRow';
import { useVisitWords } from '../../routes/hooks/useVisitWords';
import { lookOf } from '../../routes/model/stopLook';
import type { Visit } from '../../routes/model/visits';
import type { Round } from '../model/rounds';
import { usePlanText } from '../text';

interface Props {
  round: Round;
  visit: Visit;
  /** Away from its timeline, it names its van in place of its leg. */
  alone?: boolean;
  onPress(visit: Visit): void;
}

export function RoundVisit({ round, visit, alone, onPress }: Props) {
  const t = usePlanText();
  const words = useVisitWords();
  const { stop, stops } = visit;
  const isLast = !round.route.end && visit === round.visits.at(-1);
  return (
    <TimelineRow
      leg={alone || !stop.eta ? null : stop}
      edge={alone || isLast ? 'last' : undefined}
      mark={<Mark {...lookOf(stop, round.color)} label={rangeLabel(stops.map(({ seq }) => seq))} />}
      title={words.name(visit)}
      subtitle={[words.subtitle(visit), alone ? round.name : []].flat().join(' · ')}
      pills={
        <>
          <StopPills visit={visit} />
          {round.isOvertime(stop.eta) && <Pill tone="warning" label={t('overtime')} />}
        </>
      }
      time={<StopTime at={stop.eta} zone={stop.timeZone} />}
      onPress={() => onPress(visit)}
    />
  );
}

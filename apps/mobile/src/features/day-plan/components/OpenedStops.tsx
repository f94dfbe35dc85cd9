import { VisitChooser } from '../../route-stop/components/VisitChooser';
import { useRoutesText } from '../../routes/text';
import type { Round } from '../model/rounds';
import { PlanStopSheet } from './PlanStopSheet';

interface Props {
  rounds: Round[];
  /** Several when stops share a pin. */
  stopIds: string[];
  onChange(stopIds: string[]): void;
}

export function OpenedStops({ rounds, stopIds, onChange }: Props) {
  const t = useRoutesText();
  const close = () => onChange([]);
  const [visit, ...more] = rounds
    .flatMap(({ visits }) => visits)
    .filter(({ stops }) => stops.some(({ id }) => stopIds.includes(id)));

  if (!visit) return null;
  if (more.length === 0) return <PlanStopSheet visit={visit} rounds={rounds} onClose={close} />;
  return (
    <VisitChooser
      title={t('samePlace')}
      visits={[visit, ...more]}
      onChoose={({ id }) => onChange([id])}
      onClose={close}
    />
  );
}

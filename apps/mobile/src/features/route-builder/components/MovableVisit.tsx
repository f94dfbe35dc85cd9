import { memo } from 'react';
import { shallowEqual } from 'react-redux';
import { VisitRow } from '../../routes/components/VisitRow';
import { useVisitWords } from '../../routes/hooks/useVisitWords';
import type { Visit } from '../../routes/model/visits';
import { DragHandle } from './DragHandle';

interface Props {
  visit: Visit;
  last: boolean;
  onPress(visit: Visit): void;
  onStep(visit: Visit, places: number): void;
}

/** Every move regroups the stops into new visits, though few of them have changed. */
const drawsTheSame = ({ visit: was, ...before }: Props, { visit, ...now }: Props) =>
  shallowEqual(before, now) &&
  shallowEqual(was.stops, visit.stops) &&
  shallowEqual(was.orders, visit.orders);

export const MovableVisit = memo(function MovableVisit({ onStep, ...row }: Props) {
  const title = useVisitWords().title(row.visit);
  const handle = <DragHandle title={title} onStep={(places) => onStep(row.visit, places)} />;
  return <VisitRow {...row} handle={handle} />;
}, drawsTheSame);

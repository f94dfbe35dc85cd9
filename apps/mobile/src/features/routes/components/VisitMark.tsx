import { Mark } from '../../../components/map/Mark';
import { rangeLabel } from '../../../components/map/pins';
import { lookOf } from '../model/stopLook';
import type { Visit } from '../model/visits';

export const VisitMark = ({ visit: { stop, stops } }: { visit: Visit }) => (
  <Mark {...lookOf(stop)} label={rangeLabel(stops.map(({ seq }) => seq))} />
);

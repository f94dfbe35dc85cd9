import { pointOf } from '@drumbun/shared/rules/geo';
import { useMemo } from 'react';
import { depotPin, type Pin } from '../../../components/map/pins';
import type { MapLine } from '../../../services/map';
import { useVisitWords } from '../../routes/hooks/useVisitWords';
import { lookOf } from '../../routes/model/stopLook';
import { useRoutesText } from '../../routes/text';
import type { Round } from '../model/rounds';

/** With more doors than this, pins would hide the routes that they belong to. */
const MOST_DOOR_PINS = 120;

/** Every round's line in its colour. A door's pin has its visit's id, and a van's its route's. */
export function usePlanDrawing(rounds: Round[]) {
  const t = useRoutesText();
  const words = useVisitWords();

  return useMemo(() => {
    const doorsOf = ({ visits, color }: Round) =>
      visits.flatMap((visit): Pin[] => {
        const point = visit.party && pointOf(visit.stop);
        const title = words.title(visit);
        return point ? [{ id: visit.id, ...point, ...lookOf(visit.stop, color), title }] : [];
      });
    const vanOf = (round: Round): Pin[] => {
      const doors = doorsOf(round);
      // Past the middle, where a route abroad has left the pickups that all of them share.
      const at = doors[Math.floor(doors.length * 0.7)];
      return at
        ? [{ ...at, id: round.route.id, shape: 'van', title: round.name, label: round.label }]
        : [];
    };

    const depot = rounds[0]?.route.depot;
    const doors = rounds.flatMap(doorsOf);
    return {
      pins: [
        ...(depot ? [depotPin('start', depot, depot.name ?? t('start'))] : []),
        ...(doors.length > MOST_DOOR_PINS ? rounds.flatMap(vanOf) : doors),
      ],
      lines: rounds.map(({ route, color }): MapLine => ({
        id: route.id,
        points: route.line,
        color,
      })),
    };
  }, [rounds, words, t]);
}

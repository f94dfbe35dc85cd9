import { View } from 'react-native';
import { Fold } from '../../../components/ui/Fold';
import type { Visit } from '../../routes/model/visits';
import type { Round } from '../model/rounds';
import { usePlanText } from '../text';
import { RoundVisit } from './RoundVisit';

const OPEN_UP_TO = 3;

export function UnmetStops({ rounds, onOpen }: { rounds: Round[]; onOpen(visit: Visit): void }) {
  const t = usePlanText();
  const rows = rounds.flatMap((round) =>
    round.unmet.map((visit) => (
      <RoundVisit key={visit.id} alone round={round} visit={visit} onPress={onOpen} />
    )),
  );
  if (rows.length === 0) return null;
  return (
    <View>
      <Fold label={t('unmet', { count: rows.length })} needed={rows.length <= OPEN_UP_TO}>
        {rows}
      </Fold>
    </View>
  );
}

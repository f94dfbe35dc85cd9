import ChevronsUpDown from 'lucide-react-native/icons/chevrons-up-down';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/ui/Button';
import { layout } from '../../../theme/theme';
import { VisitRow } from '../../routes/components/VisitRow';
import type { Visit } from '../../routes/model/visits';
import { useBuilderText } from '../text';

const KEPT_IN_VIEW = 3;

interface Props {
  visits: Visit[];
  last: Visit | undefined;
  /** Open stops follow, and should not be pushed out of sight. */
  foldable: boolean;
  onOpen(visit: Visit): void;
}

export function SettledVisits({ visits, last, foldable, onOpen }: Props) {
  const t = useBuilderText();
  const [unfolded, setUnfolded] = useState(false);
  const shown = foldable && !unfolded ? visits.slice(-KEPT_IN_VIEW) : visits;
  return (
    <>
      {shown.length < visits.length && (
        <Button
          tone="quiet"
          icon={ChevronsUpDown}
          label={t('showEarlier')}
          onPress={() => setUnfolded(true)}
        />
      )}
      {shown.map((visit) => (
        <VisitRow
          key={visit.id}
          visit={visit}
          last={visit === last}
          handle={foldable && <View style={styles.noHandle} />}
          onPress={onOpen}
        />
      ))}
    </>
  );
}

const styles = StyleSheet.create({ noHandle: { width: layout.touch } });

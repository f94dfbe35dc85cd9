import Undo from 'lucide-react-native/icons/undo-2';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { Button } from '../../../components/ui/Button';
import { Row } from '../../../components/ui/Layout';
import { Text } from '../../../components/ui/Text';
import { offlineSlice, useOfflineWork } from '../../../store/offline';
import { colors, radius, space } from '../../../theme/theme';
import { useRouteText } from '../text/route';

/** Takes the place of its children while the latest tap can be undone. */
export function UndoBar({ children }: { children: ReactNode }) {
  const t = useRouteText();
  const { queue } = useOfflineWork();
  const undoable = useSelector(offlineSlice.selectors.undoable);
  if (!undoable) return children;
  return (
    <Row role="status" style={styles.bar}>
      <Text variant="label" color={colors.onDark} numberOfLines={2} grow>
        {undoable.label}
      </Text>
      <Button icon={Undo} label={t('undo')} onPress={() => queue.undo()} />
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: {
    padding: space.xs,
    paddingLeft: space.lg,
    borderRadius: radius.lg,
    backgroundColor: colors.text,
  },
});

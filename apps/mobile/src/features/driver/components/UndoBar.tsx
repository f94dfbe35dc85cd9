import Undo from 'lucide-react-native/icons/undo-2';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { Button } from '../../../components/ui/Button';
import { Row } from '../../../components/ui/Layout';
import { Text } from '../../../components/ui/Text';
import { offlineSlice, useOfflineWork } from '../../../store/offline';
import { colors, radius, space } from '../../../theme/theme';
import { useRouteText } from '../text/route';

export function UndoBar() {
  const t = useRouteText();
  const { queue } = useOfflineWork();
  const undoable = useSelector(offlineSlice.selectors.undoable);
  if (!undoable) return null;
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

import GripVertical from 'lucide-react-native/icons/grip-vertical';
import { StyleSheet, View, type NativeSyntheticEvent } from 'react-native';
import Sortable from 'react-native-sortables';
import { colors, layout, radius, space } from '../../../theme/theme';
import { useBuilderText } from '../text';

const STEPS: Record<string, number> = { ArrowUp: -1, ArrowDown: 1, earlier: -1, later: 1 };

/** Moves its row by finger, mouse, arrow keys or a screen reader's actions. */
export function DragHandle({ title, onStep }: { title: string; onStep(places: number): void }) {
  const t = useBuilderText();

  function onKeyDown(event: NativeSyntheticEvent<{ key: string }>) {
    const step = STEPS[event.nativeEvent.key];
    if (!step) return;
    event.preventDefault();
    onStep(step);
  }

  return (
    <Sortable.Handle>
      <View
        accessible
        role="button"
        tabIndex={0}
        aria-label={t('reorder', { stop: title })}
        accessibilityActions={[
          { name: 'earlier', label: t('earlier') },
          { name: 'later', label: t('later') },
        ]}
        onAccessibilityAction={({ nativeEvent }) => onStep(STEPS[nativeEvent.actionName] ?? 0)}
        {...{ onKeyDown }}
        style={styles.handle}
      >
        <GripVertical size={20} color={colors.textMuted} />
      </View>
    </Sortable.Handle>
  );
}

const styles = StyleSheet.create({
  handle: {
    width: layout.touch,
    height: layout.touch + space.sm,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.sm,
    cursor: 'pointer',
  },
});

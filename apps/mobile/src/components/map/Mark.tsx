import Crosshair from 'lucide-react-native/icons/crosshair';
import Truck from 'lucide-react-native/icons/truck';
import Warehouse from 'lucide-react-native/icons/warehouse';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radius, space } from '../../theme/theme';
import { Text } from '../ui/Text';
import type { Pin } from './pins';

const ICONS = { ring: null, disc: null, depot: Warehouse, van: Truck, target: Crosshair };

interface Props extends Pick<Pin, 'shape' | 'color' | 'label' | 'selected'> {
  /** Stands out from a map; in a list it lies flat. */
  raised?: boolean;
}

/** A pin's drawing, the same on both maps and in the lists beside them. */
export const Mark = memo(function Mark({ shape, color, label, selected, raised }: Props) {
  const Icon = ICONS[shape];
  const [fill, ink] = shape === 'ring' ? [colors.surface, color] : [color, colors.onDark];
  return (
    <View
      style={[
        styles.mark,
        { backgroundColor: fill, borderColor: raised ? ink : color },
        shape === 'depot' && styles.depot,
        (shape === 'van' || shape === 'target' || selected) && styles.large,
        raised && styles.raised,
      ]}
    >
      {Icon && <Icon size={shape === 'depot' ? 16 : 18} color={ink} />}
      {!!label && (
        <Text variant="caption" color={ink} numberOfLines={1} maxFontSizeMultiplier={1.3}>
          {label}
        </Text>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  mark: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    minWidth: 30,
    minHeight: 30,
    paddingHorizontal: 5,
    borderWidth: 2,
    borderRadius: radius.pill,
  },
  depot: { borderRadius: 10 },
  large: { minWidth: 38, minHeight: 38, paddingHorizontal: space.sm },
  raised: { margin: 2, boxShadow: '0 1px 4px rgba(15, 23, 42, 0.4)' },
});

import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet } from 'react-native';
import { Text } from '../../../components/ui/Text';
import { Touchable } from '../../../components/ui/Touchable';
import { useAction } from '../../../components/ui/useAction';
import { radius, space, tones, type Tone } from '../../../theme/theme';

interface Props {
  label: string;
  icon: LucideIcon;
  tone?: Tone;
  disabled?: boolean;
  onPress(): unknown;
}

/** A tile in a row of equals, large enough for a glove. */
export function QuickAction({ label, icon: Icon, tone = 'calm', disabled, onPress }: Props) {
  const { fill, ink } = tones[tone];
  const { run } = useAction(onPress);
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      onPress={run}
      style={[styles.tile, { backgroundColor: fill }]}
    >
      <Icon size={22} color={ink} />
      <Text variant="caption" color={ink} align="center">
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    flex: 1,
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.xs,
    paddingVertical: space.sm,
    borderRadius: radius.md,
  },
});

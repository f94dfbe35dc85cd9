import { LinearGradient } from 'expo-linear-gradient';
import type { LucideIcon } from 'lucide-react-native';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { actionGradient, colors, layout, radius, space, tones, type Tone } from '../../theme/theme';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useAction } from './useAction';

interface Props {
  label: string;
  /** If it returns a promise, the button is busy until then and shows its failure. */
  onPress(): unknown;
  icon?: LucideIcon;
  /** The screen's one gradient button. */
  main?: boolean;
  tone?: Tone;
  /** No fill. */
  plain?: boolean;
  /** Shows the icon alone; screen readers still get the label. */
  iconOnly?: boolean;
  grow?: boolean;
  disabled?: boolean;
}

export function Button({
  label,
  onPress,
  icon: Icon,
  main,
  tone = 'calm',
  plain,
  iconOnly,
  grow,
  disabled,
}: Props) {
  const { run, busy } = useAction(onPress);
  const ink = main ? colors.onDark : tones[tone].ink;
  return (
    <Touchable
      aria-label={label}
      aria-busy={busy}
      disabled={disabled}
      onPress={run}
      style={[
        styles.button,
        !plain && { backgroundColor: tones[tone].fill },
        main && styles.main,
        main && tone === 'urgent' && { backgroundColor: colors.dangerDark },
        iconOnly && styles.iconOnly,
        grow && styles.grow,
      ]}
    >
      {main && tone !== 'urgent' && (
        <LinearGradient
          colors={actionGradient}
          start={[0, 0]}
          end={[1, 1]}
          style={styles.gradient}
        />
      )}
      {busy ? (
        <ActivityIndicator aria-hidden color={ink} />
      ) : (
        Icon && <Icon size={20} color={ink} />
      )}
      {!iconOnly && (
        <Text
          variant={main ? 'subheading' : 'label'}
          color={ink}
          align="center"
          style={styles.label}
        >
          {label}
        </Text>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    minHeight: layout.touch,
    minWidth: layout.touch,
    maxWidth: '100%',
    paddingHorizontal: space.lg,
    borderRadius: radius.md,
    overflow: 'hidden',
  },
  main: {
    minHeight: layout.mainAction,
    minWidth: layout.mainAction,
    paddingHorizontal: space.xxl,
    borderRadius: radius.lg,
    backgroundColor: colors.primaryDark,
  },
  gradient: { position: 'absolute', inset: 0, zIndex: -1 },
  iconOnly: { paddingHorizontal: 0 },
  grow: { flexGrow: 1, flexShrink: 1 },
  label: { flexShrink: 1 },
});

import { StyleSheet, View } from 'react-native';
import { radius, space, tones, type Tone } from '../../theme/theme';
import { Text } from './Text';

export function Pill({ label, tone }: { label: string; tone: Tone }) {
  const { fill, ink, dot } = tones[tone];
  return (
    <View style={[styles.pill, { backgroundColor: fill }]}>
      <View style={[styles.dot, { backgroundColor: dot }]} />
      <Text variant="caption" color={ink} numberOfLines={1}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    maxWidth: '100%',
    paddingHorizontal: 10,
    paddingVertical: space.xs,
    borderRadius: radius.pill,
  },
  dot: { width: 7, height: 7, borderRadius: radius.pill },
});

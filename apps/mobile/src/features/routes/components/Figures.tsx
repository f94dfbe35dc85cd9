import { StyleSheet } from 'react-native';
import { Column, Row } from '../../../components/ui/Layout';
import { Text } from '../../../components/ui/Text';
import { colors, radius, space, tones } from '../../../theme/theme';

/** A few headline numbers side by side. */
export function Figures({ figures }: { figures: [label: string, value: string][] }) {
  return (
    <Row wrap justify="space-between" gap="md" style={styles.figures}>
      {figures.map(([label, value]) => (
        <Column key={label} role="group" aria-label={label} gap="none">
          <Text variant="caption" muted>
            {label}
          </Text>
          <Text variant="subheading" color={tones.calm.ink}>
            {value}
          </Text>
        </Column>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  figures: {
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderRadius: radius.md,
    backgroundColor: colors.pageTop,
  },
});

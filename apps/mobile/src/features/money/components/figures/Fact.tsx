import { StyleSheet } from 'react-native';
import { Row } from '../../../../components/ui/Layout';
import { Text } from '../../../../components/ui/Text';

export function Fact({ label, value }: { label: string; value: string }) {
  return (
    <Row gap="lg" justify="space-between">
      <Text muted style={styles.part}>
        {label}
      </Text>
      <Text variant="strong" align="right" style={styles.part}>
        {value}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({ part: { flexShrink: 1 } });

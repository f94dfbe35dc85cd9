import { StyleSheet } from 'react-native';
import { Text } from '../ui/Text';
import { useMapText } from './text';

export function MapUnavailable() {
  const t = useMapText();
  return (
    <Text muted align="center" style={styles.notice}>
      {t('unavailable')}
    </Text>
  );
}

const styles = StyleSheet.create({ notice: { paddingTop: 96 } });

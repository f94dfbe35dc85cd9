import { ActivityIndicator, StyleSheet } from 'react-native';
import { useCommonText } from '../../i18n/common';
import { colors, space } from '../../theme/theme';

export function Spinner() {
  const common = useCommonText();
  return (
    <ActivityIndicator
      aria-label={common('loading')}
      size="large"
      color={colors.primary}
      style={styles.spinner}
    />
  );
}

const styles = StyleSheet.create({ spinner: { flexGrow: 1, padding: space.xxxl } });

import type { RouteSummary } from '@drumbun/shared/contracts/route';
import { StyleSheet, View } from 'react-native';
import { Row } from '../../../components/ui/Layout';
import { Text } from '../../../components/ui/Text';
import { colors, radius } from '../../../theme/theme';
import { useRoutesText } from '../text';

type Counts = Pick<RouteSummary, 'stopCount' | 'openStopCount'>;

export function RouteProgress({ route: { stopCount, openStopCount } }: { route: Counts }) {
  const t = useRoutesText();
  const done = stopCount - openStopCount;
  return (
    <Row>
      <View style={styles.track}>
        <View style={[styles.done, { flex: done }]} />
        <View style={{ flex: openStopCount }} />
      </View>
      <Text variant="caption" muted align="right" style={styles.count}>
        {t('progress', { done, total: stopCount })}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  track: {
    flex: 1,
    flexDirection: 'row',
    height: 6,
    borderRadius: radius.pill,
    backgroundColor: colors.border,
  },
  done: { borderRadius: radius.pill, backgroundColor: colors.primary },
  count: { minWidth: 56 },
});

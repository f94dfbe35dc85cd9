import { isOpen } from '@drumbun/shared/rules/stops';
import Truck from 'lucide-react-native/icons/truck';
import { StyleSheet, View } from 'react-native';
import { Row } from '../../../components/ui/Layout';
import { Text } from '../../../components/ui/Text';
import { colors, radius } from '../../../theme/theme';
import type { Visit } from '../model/visits';
import { useRouteText } from '../text/route';

export function ProgressRail({ visits }: { visits: Visit[] }) {
  const t = useRouteText();
  const total = visits.length;
  const done = visits.filter(({ stop }) => !isOpen(stop)).length;
  return (
    <Row gap="md">
      <Row aria-hidden grow gap="none">
        <View style={[styles.road, styles.driven, { flex: done }]} />
        <View style={styles.van}>
          <Truck size={14} color={colors.onDark} />
        </View>
        <View style={[styles.road, { flex: total - done }]} />
      </Row>
      <Text variant="label" muted>
        {t('progress', { done, total })}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  road: { height: 6, borderRadius: radius.pill, backgroundColor: colors.border },
  driven: { backgroundColor: colors.primary },
  van: { padding: 5, borderRadius: radius.pill, backgroundColor: colors.primaryDark },
});

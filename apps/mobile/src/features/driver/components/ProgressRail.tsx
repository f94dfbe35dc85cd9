import { isOpen } from '@drumbun/shared/rules/stops';
import Truck from 'lucide-react-native/icons/truck';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../../components/ui/Card';
import { Column, Row } from '../../../components/ui/Layout';
import { Text } from '../../../components/ui/Text';
import { colors, radius, space } from '../../../theme/theme';
import type { Visit } from '../model/visits';
import { useRouteText } from '../text/route';

export function ProgressRail({ visits, action }: { visits: Visit[]; action: ReactNode }) {
  const t = useRouteText();
  const total = visits.length;
  const done = visits.filter(({ stop }) => !isOpen(stop)).length;
  return (
    <Card style={styles.card}>
      <Row gap="md">
        <Column grow gap="none">
          <Text variant="label">{t('progress', { done, total })}</Text>
          <Row aria-hidden gap="none">
            <View style={[styles.road, styles.driven, { flex: done }]} />
            <View style={styles.van}>
              <Truck size={14} color={colors.onDark} />
            </View>
            <View style={[styles.road, { flex: total - done }]} />
          </Row>
        </Column>
        {action}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: space.md },
  road: { height: 6, borderRadius: radius.pill, backgroundColor: colors.border },
  driven: { backgroundColor: colors.primary },
  van: { padding: 5, borderRadius: radius.pill, backgroundColor: colors.primaryDark },
});

import { MAX_ROUTE_STOPS } from '@drumbun/shared/contracts/route';
import { StyleSheet, View } from 'react-native';
import { Banner } from '../../../../components/ui/Banner';
import { space } from '../../../../theme/theme';
import { useBuilderText } from '../../text';

/** Stands above the picker, so that it stays in view while the orders scroll. */
export function TooManyStops({ count }: { count: number }) {
  const t = useBuilderText();
  return (
    <View style={styles.notice}>
      <Banner tone="warning" text={t('tooMany', { stops: count, max: MAX_ROUTE_STOPS })} />
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { paddingHorizontal: space.lg, paddingBottom: space.sm },
});

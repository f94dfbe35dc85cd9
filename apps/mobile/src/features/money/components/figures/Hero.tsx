import type { Sum } from '@drumbun/shared/contracts/stats';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../../../components/ui/Text';
import { useFormat } from '../../../../i18n/useFormat';
import { actionGradient, colors, radius, space } from '../../../../theme/theme';
import { OpensLedger, type Behind } from '../ledger/OpensLedger';

interface Props extends Behind {
  label: string;
  sums: Sum[];
  children?: ReactNode;
}

/** The screen's large figures, one for each currency. */
export function Hero({ label, sums, filter, list, children }: Props) {
  const format = useFormat();
  const large = (text: string) => (
    <Text variant="hero" color={colors.onDark}>
      {text}
    </Text>
  );
  return (
    <LinearGradient colors={actionGradient} start={[0, 0]} end={[1, 1]} style={styles.hero}>
      <Text variant="label" color={colors.onDark}>
        {label}
      </Text>
      <View style={styles.figures}>
        {sums.length === 0 && large('0')}
        {sums.map(({ amount, currency }) => (
          <OpensLedger
            key={currency}
            title={`${label} · ${currency}`}
            filter={{ ...filter, currency }}
            list={list}
          >
            {large(format.money(amount, currency))}
          </OpensLedger>
        ))}
      </View>
      {children}
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  hero: { gap: space.xs, padding: space.xl, borderRadius: radius.xl },
  figures: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.xxxl },
});

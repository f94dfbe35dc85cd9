import type { LedgerFilter } from '@drumbun/shared/contracts/ledger';
import type { Sum } from '@drumbun/shared/contracts/stats';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../../../components/ui/Text';
import { useFormat } from '../../../../i18n/useFormat';
import { actionGradient, colors, radius, space } from '../../../../theme/theme';
import { OpensLedger } from '../ledger/OpensLedger';

interface Props {
  label: string;
  sums: Sum[];
  /** The payments behind the figures, if they can be opened. */
  filter?: LedgerFilter;
  children?: ReactNode;
}

/** The screen's large figures, one for each currency. */
export function Hero({ label, sums, filter, children }: Props) {
  const format = useFormat();
  const large = (text: string) => (
    <Text key={text} variant="hero" color={colors.onDark}>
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
        {sums.map(({ amount, currency }) =>
          filter ? (
            <OpensLedger
              key={currency}
              title={`${label} · ${currency}`}
              filter={{ ...filter, currency }}
            >
              {large(format.money(amount, currency))}
            </OpensLedger>
          ) : (
            large(format.money(amount, currency))
          ),
        )}
      </View>
      {children}
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  hero: { gap: space.xs, padding: space.xl, borderRadius: radius.xl },
  figures: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.xxxl },
});

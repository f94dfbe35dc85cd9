import type { HeldCash } from '@drumbun/shared/contracts/cash';
import { View } from 'react-native';
import { Text } from '../../../../components/ui/Text';
import { useFormat } from '../../../../i18n/useFormat';
import { useCashText } from '../../text/cash';
import { Fact } from '../figures/Fact';

export function HeldLine({ label, held }: { label: string; held: HeldCash }) {
  const t = useCashText();
  const format = useFormat();
  const money = (amount: number) => format.money(amount, held.currency);
  return (
    <View>
      <Fact
        label={held.expected < 0 ? t('owedToDriver') : label}
        value={money(Math.abs(held.expected))}
      />
      {held.expenses !== 0 && (
        <Text variant="small" muted align="right">
          {t('working', { collected: money(held.collected), expenses: money(held.expenses) })}
        </Text>
      )}
    </View>
  );
}

import type { Sum } from '@drumbun/shared/contracts/stats';
import { Text } from '../../../../components/ui/Text';
import { useFormat } from '../../../../i18n/useFormat';
import { colors } from '../../../../theme/theme';
import { useIsDesk } from '../../../../theme/useIsDesk';
import { OpensLedger, type Behind } from '../ledger/OpensLedger';

/** A table's total, a line for each currency. */
export function Total({ sums, ...ledger }: Behind & { sums: Sum[]; title: string }) {
  if (sums.length === 0) return <Amounts sums={sums} />;
  return (
    <OpensLedger compact {...ledger}>
      <Amounts sums={sums} color={colors.primaryDark} />
    </OpensLedger>
  );
}

function Amounts({ sums, color }: { sums: Sum[]; color?: string }) {
  const format = useFormat();
  const align = useIsDesk() ? 'right' : undefined;
  return (
    <Text variant="label" color={color} align={align}>
      {sums.map(({ amount, currency }) => format.money(amount, currency)).join('\n') || '–'}
    </Text>
  );
}

import type { Period } from '@drumbun/shared/contracts/period';
import type { MethodTotal } from '@drumbun/shared/contracts/stats';
import { addUp } from '@drumbun/shared/rules/ledger';
import Svg, { Rect } from 'react-native-svg';
import { Card } from '../../../../components/ui/Card';
import { Column, Row } from '../../../../components/ui/Layout';
import { Text } from '../../../../components/ui/Text';
import { useCommonText } from '../../../../i18n/common';
import { useFormat } from '../../../../i18n/useFormat';
import { colors } from '../../../../theme/theme';
import { useMoneyText } from '../../text/overview';
import { OpensLedger } from '../ledger/OpensLedger';

const FILLS = { cash: colors.primary, transfer: colors.primaryDark, free: colors.textMuted };
const BAR = { height: 8, rx: 4 };

/** Each method's share of its own currency. */
export function MethodsCard({ methods, period }: { methods: MethodTotal[]; period: Period }) {
  const t = useMoneyText();
  const wholes = addUp(methods.map((total) => ({ ...total, amount: Math.max(0, total.amount) })));
  return (
    <Card title={t('byMethod')} gap="sm">
      {wholes.map(({ currency, amount: whole }) => (
        <Column key={currency} gap="none">
          <Text variant="caption" color={colors.textMuted}>
            {currency}
          </Text>
          {methods
            .filter((total) => total.currency === currency)
            .map((total) => (
              <MethodBar
                key={total.method}
                total={total}
                share={total.amount > 0 ? total.amount / whole : 0}
                period={period}
              />
            ))}
        </Column>
      ))}
    </Card>
  );
}

function MethodBar({
  total,
  share,
  period,
}: {
  total: MethodTotal;
  share: number;
  period: Period;
}) {
  const t = useMoneyText();
  const format = useFormat();
  const { method, currency, amount, count } = total;
  const name = useCommonText()(`method.${method}`);
  const isMoney = method !== 'free';
  return (
    <OpensLedger title={`${name} · ${currency}`} filter={{ ...period, method, currency }}>
      <Column gap="xs">
        <Row>
          <Text variant="small" grow>
            {isMoney ? `${name} · ${format.percent(share)}` : name}
          </Text>
          <Text variant="label" color={colors.primaryDark}>
            {isMoney ? format.money(amount, currency) : t('payments', { count })}
          </Text>
        </Row>
        {isMoney && (
          <Svg aria-hidden width="100%" height={BAR.height}>
            <Rect {...BAR} width="100%" fill={colors.surfaceSoft} />
            <Rect {...BAR} width={`${share * 100}%`} fill={FILLS[method]} />
          </Svg>
        )}
      </Column>
    </OpensLedger>
  );
}

import type { HeldCash } from '@drumbun/shared/contracts/cash';
import { fromMinor, toMinor } from '@drumbun/shared/rules/money';
import type { ComponentProps } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../../../components/ui/Button';
import { Column, Row } from '../../../../components/ui/Layout';
import { NumberField } from '../../../../components/ui/NumberField';
import { colors, layout, radius, space } from '../../../../theme/theme';
import { useCashText } from '../../text/cash';
import { DifferencePill } from './DifferencePill';
import { HeldLine } from './HeldLine';

/** When a driver spent more than they took, what is counted out goes to them. */
export const signedCount = (count: number, expected: number) => (expected < 0 ? -count : count);

type Props = Omit<ComponentProps<typeof NumberField>, 'label'> & { held: HeldCash };

export function CountField({ held, ...field }: Props) {
  const t = useCashText();
  const { currency, expected } = held;
  const count = field.value ?? NaN;
  return (
    <Column gap="sm" style={styles.box}>
      <HeldLine label={t('expected')} held={held} />
      <Row align="flex-end">
        <NumberField
          {...field}
          grow
          label={t(expected < 0 ? 'paidBack' : 'counted', { currency })}
        />
        <Row style={styles.verdict}>
          {Number.isNaN(count) ? (
            <Button label={t('matches')} onPress={() => field.onChange(Math.abs(expected))} />
          ) : (
            <DifferencePill
              currency={currency}
              amount={fromMinor(toMinor(signedCount(count, expected)) - toMinor(expected))}
            />
          )}
        </Row>
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  box: { padding: space.md, borderRadius: radius.md, borderWidth: 1, borderColor: colors.border },
  verdict: { minHeight: layout.control },
});

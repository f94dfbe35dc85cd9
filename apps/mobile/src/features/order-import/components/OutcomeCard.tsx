import { CurrencyField } from '../../../components/CurrencyField';
import { Card } from '../../../components/ui/Card';
import { Checkbox } from '../../../components/ui/Checkbox';
import { Column, Row } from '../../../components/ui/Layout';
import { Text } from '../../../components/ui/Text';
import { useFormat } from '../../../i18n/useFormat';
import { newId } from '../../../services/newId';
import { colors } from '../../../theme/theme';
import type { ImportReview } from '../hooks/useImport';
import { lacksCurrency } from '../model/errors';
import { useImportText } from '../text';

export function OutcomeCard({ review: { preview, options, change } }: { review: ImportReview }) {
  const t = useImportText();
  const format = useFormat();
  const { created, skipped, errors } = preview;
  const badRows = new Set(errors.map(({ row }) => row)).size;
  const figures = [
    { label: t('ready'), count: created, color: colors.primaryDark },
    { label: t('skipped'), count: skipped, color: colors.text },
    { label: t('bad'), count: badRows, color: colors.dangerDark },
  ];

  return (
    <Card>
      <Row align="flex-start">
        {figures.map(({ label, count, color }) => (
          <Column key={label} role="group" aria-label={label} grow gap="none">
            <Text variant="title" color={count > 0 ? color : colors.textMuted}>
              {format.number(count)}
            </Text>
            <Text variant="small" muted>
              {label}
            </Text>
          </Column>
        ))}
      </Row>
      {(!!options.currency || errors.some(lacksCurrency)) && (
        <CurrencyField
          label={t('currency')}
          error={options.currency ? undefined : t('chooseCurrency')}
          value={options.currency}
          onChange={(currency) => change({ currency })}
        />
      )}
      {(skipped > 0 || !!options.id) && (
        <Checkbox
          label={t('again')}
          value={!!options.id}
          onChange={(again) => change({ id: again ? newId() : undefined })}
        />
      )}
    </Card>
  );
}

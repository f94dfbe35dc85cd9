import { importLabel } from '@drumbun/shared/rules/import-labels';
import { Card } from '../../../components/ui/Card';
import { Field } from '../../../components/ui/Field';
import { Text } from '../../../components/ui/Text';
import { TextField } from '../../../components/ui/TextField';
import { errorText } from '../../../i18n/errors';
import { useLanguage } from '../../../i18n/i18n';
import type { ImportReview } from '../hooks/useImport';
import { lacksCurrency } from '../model/errors';
import { useImportText } from '../text';

const SHOWN = 40;

export function BadRowsCard({
  review: { preview, options, fix, change },
}: {
  review: ImportReview;
}) {
  const t = useImportText();
  const language = useLanguage();
  const errors = preview.errors.filter((error) => !lacksCurrency(error));
  if (errors.length === 0) return null;
  return (
    <Card title={t('badRows')}>
      <Text muted>{t('badHint')}</Text>
      {errors.slice(0, SHOWN).map((error) => {
        const { row, field, value } = error;
        const where = t('row', { row });
        if (!field)
          return (
            <Field key={row} label={where} error={errorText(error)}>
              <Text variant="small">{value}</Text>
            </Field>
          );

        const typed = options.fixes?.[row]?.[field] ?? value;
        return (
          <TextField
            key={`${row} ${field}`}
            label={`${where} · ${importLabel(field, language)}`}
            value={typed}
            error={typed.trim() === value ? errorText(error) : undefined}
            onChange={(text) => fix(row, field, text)}
            onSubmitEditing={() => change({})}
          />
        );
      })}
      {errors.length > SHOWN && <Text muted>{t('more', { count: errors.length - SHOWN })}</Text>}
    </Card>
  );
}

import { importField } from '@drumbun/shared/contracts/imports';
import { importLabel } from '@drumbun/shared/rules/import-labels';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Banner } from '../../../components/ui/Banner';
import { Button } from '../../../components/ui/Button';
import { Card } from '../../../components/ui/Card';
import { Row } from '../../../components/ui/Layout';
import { SelectField } from '../../../components/ui/SelectField';
import { Text } from '../../../components/ui/Text';
import { errorText } from '../../../i18n/errors';
import { useLanguage } from '../../../i18n/i18n';
import type { ImportReview } from '../hooks/useImport';
import { useImportText } from '../text';

export function ColumnsCard({
  review,
  needsAttention,
}: {
  review: ImportReview;
  needsAttention: boolean;
}) {
  const t = useImportText();
  const language = useLanguage();
  const [opened, setOpened] = useState(false);
  const isOpen = opened || needsAttention;
  const { missing, doubled } = review.preview;
  const columns = review.preview.columns.filter(({ field, example }) => field ?? example);
  const ignored = columns.filter(({ field }) => !field).map(({ header }) => header);
  const meanings = [
    { value: null, label: t('ignore') },
    ...importField.options.map((value) => ({ value, label: importLabel(value, language) })),
  ];

  return (
    <Card
      title={t('columns')}
      action={!isOpen && <Button label={t('review')} onPress={() => setOpened(true)} />}
    >
      {missing.length > 0 && (
        <Banner
          tone="warning"
          text={t('missing', {
            fields: missing.map((field) => importLabel(field, language)).join('; '),
          })}
        />
      )}
      {doubled.length > 0 && (
        <Banner
          tone="warning"
          text={errorText({ code: 'FILE_COLUMN_TWICE', details: { columns: doubled.join(', ') } })}
        />
      )}
      {isOpen ? (
        <Row wrap align="flex-start" gap="md">
          {columns.map(({ header, field, example }) => (
            <View key={header} style={styles.column}>
              <SelectField
                label={header}
                hint={example}
                options={meanings}
                value={field}
                onChange={(value) =>
                  review.change({ mapping: { ...review.options.mapping, [header]: value } })
                }
              />
            </View>
          ))}
        </Row>
      ) : (
        <Text muted>
          {ignored.length > 0 ? t('ignored', { columns: ignored.join(', ') }) : t('allKnown')}
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ column: { flexGrow: 1, flexBasis: 260, maxWidth: '100%' } });

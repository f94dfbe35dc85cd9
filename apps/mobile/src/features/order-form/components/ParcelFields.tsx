import { MAX_PARCEL_LINES } from '@drumbun/shared/contracts/order';
import Plus from 'lucide-react-native/icons/plus';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useFieldArray, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { Bound } from '../../../components/form/Bound';
import { Button } from '../../../components/ui/Button';
import { Card } from '../../../components/ui/Card';
import { Fold } from '../../../components/ui/Fold';
import { Column, Divider, Row } from '../../../components/ui/Layout';
import { NumberField } from '../../../components/ui/NumberField';
import { TextField } from '../../../components/ui/TextField';
import { useCommonText } from '../../../i18n/common';
import { BLANK_PARCEL, type OrderForm } from '../model/values';
import { useOrderFormText } from '../text';
import { OrderField } from './OrderField';

export function ParcelFields({ form }: { form: OrderForm }) {
  const t = useOrderFormText();
  const { fields, append, remove } = useFieldArray({
    control: form.control,
    name: 'parcels',
    keyName: 'key',
  });

  return (
    <Card title={t('parcels')}>
      {fields.map(({ key }, index) => (
        <ParcelLine
          key={key}
          form={form}
          index={index}
          onRemove={fields.length > 1 ? () => remove(index) : undefined}
        />
      ))}
      {fields.length < MAX_PARCEL_LINES && (
        <Button icon={Plus} label={t('addParcel')} onPress={() => append(BLANK_PARCEL)} />
      )}
      <Bound form={form} name="notes">
        {(field) => <TextField {...field} multiline label={t('notes')} />}
      </Bound>
    </Card>
  );
}

function ParcelLine({
  form,
  index,
  onRemove,
}: {
  form: OrderForm;
  index: number;
  onRemove?(): void;
}) {
  const t = useOrderFormText();
  const common = useCommonText();
  const line = `parcels.${index}` as const;
  const [value, hsCode] = useWatch({
    control: form.control,
    name: [`${line}.value`, `${line}.hsCode`],
  });

  return (
    <Column role="group" aria-label={t('parcelLine', { number: index + 1 })}>
      {index > 0 && <Divider />}
      <Row align="flex-start">
        <OrderField grow form={form} name={`${line}.count`}>
          {(field) => <NumberField {...field} label={t('count')} inputMode="numeric" />}
        </OrderField>
        <OrderField grow form={form} name={`${line}.weightKg`}>
          {(field) => <NumberField {...field} label={t('weight')} />}
        </OrderField>
        {onRemove && (
          <View style={styles.belowLabels}>
            <Button
              iconOnly
              tone="quiet"
              icon={Trash2}
              label={common('remove')}
              onPress={onRemove}
            />
          </View>
        )}
      </Row>
      <Bound form={form} name={`${line}.description`}>
        {(field) => <TextField {...field} label={t('description')} />}
      </Bound>
      <Fold label={t('customs')} needed={value != null || !!hsCode}>
        <Row align="flex-start">
          <Bound form={form} name={`${line}.value`}>
            {(field) => <NumberField {...field} grow label={t('value')} />}
          </Bound>
          <Bound form={form} name={`${line}.hsCode`}>
            {(field) => <TextField {...field} grow label={t('hsCode')} inputMode="numeric" />}
          </Bound>
        </Row>
      </Fold>
    </Column>
  );
}

const styles = StyleSheet.create({ belowLabels: { marginTop: 26 } });

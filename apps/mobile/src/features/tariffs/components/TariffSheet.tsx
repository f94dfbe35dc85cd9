import { tariffsApi, type Tariff } from '@drumbun/shared/contracts/tariffs';
import { CountryField } from '../../../components/CountryField';
import { CurrencyField } from '../../../components/CurrencyField';
import { Bound } from '../../../components/form/Bound';
import { RecordSheet } from '../../../components/records/RecordSheet';
import { useRecordEditor, type EditorProps } from '../../../components/records/useRecordEditor';
import { Row } from '../../../components/ui/Layout';
import { NumberField } from '../../../components/ui/NumberField';
import { useTariffsText } from '../text';

const API = { ...tariffsApi, archive: tariffsApi.remove };

export function TariffSheet(props: EditorProps<Tariff>) {
  const t = useTariffsText();
  const editor = useRecordEditor(
    API,
    { fromCountry: 'RO', toCountry: 'GB', currency: 'GBP', minimum: 0 },
    props,
  );
  const { form } = editor;

  return (
    <RecordSheet
      title={t(props.record ? 'edit' : 'add')}
      editor={editor}
      removal={props.record && { title: t('removeTitle'), body: t('removeBody') }}
    >
      <Row align="flex-start">
        {(['fromCountry', 'toCountry'] as const).map((name) => (
          <Bound key={name} form={form} name={name}>
            {(field) => <CountryField {...field} grow label={t(name)} />}
          </Bound>
        ))}
      </Row>
      <Bound form={form} name="currency">
        {(field) => <CurrencyField {...field} />}
      </Bound>
      <Row align="flex-start">
        {(['perKg', 'minimum'] as const).map((name) => (
          <Bound key={name} form={form} name={name}>
            {(field) => (
              <NumberField {...field} grow label={t(name)} onSubmitEditing={form.submit} />
            )}
          </Bound>
        ))}
      </Row>
    </RecordSheet>
  );
}

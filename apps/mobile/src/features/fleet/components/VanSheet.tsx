import { vansApi, type Van } from '@drumbun/shared/contracts/fleet';
import { Bound } from '../../../components/form/Bound';
import { RecordSheet } from '../../../components/records/RecordSheet';
import { useRecordEditor, type EditorProps } from '../../../components/records/useRecordEditor';
import { NumberField } from '../../../components/ui/NumberField';
import { TextField } from '../../../components/ui/TextField';
import { useFleetText } from '../text';

export function VanSheet(props: EditorProps<Van>) {
  const t = useFleetText();
  const editor = useRecordEditor(vansApi, { plate: '' }, props);
  const { form } = editor;
  const van = props.record;

  return (
    <RecordSheet
      title={t(van ? 'editVan' : 'addVan')}
      editor={editor}
      removal={van && { title: t('removeTitle', { name: van.plate }), body: t('removeBody') }}
    >
      <Bound form={form} name="plate">
        {(field) => <TextField {...field} label={t('plate')} autoCapitalize="characters" />}
      </Bound>
      <Bound form={form} name="capacityKg">
        {(field) => (
          <NumberField
            {...field}
            label={t('capacity')}
            inputMode="numeric"
            onSubmitEditing={form.submit}
          />
        )}
      </Bound>
    </RecordSheet>
  );
}

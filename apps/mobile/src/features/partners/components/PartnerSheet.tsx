import { partnersApi, type Partner } from '@drumbun/shared/contracts/partners';
import { Bound } from '../../../components/form/Bound';
import { RecordSheet } from '../../../components/records/RecordSheet';
import { useRecordEditor, type EditorProps } from '../../../components/records/useRecordEditor';
import { TextField } from '../../../components/ui/TextField';
import { usePartnersText } from '../text';

export function PartnerSheet(props: EditorProps<Partner>) {
  const t = usePartnersText();
  const editor = useRecordEditor(partnersApi, { name: '', contactPhone: '' }, props);
  const { form } = editor;
  const partner = props.record;

  return (
    <RecordSheet
      title={t(partner ? 'edit' : 'add')}
      editor={editor}
      removal={
        partner && { title: t('removeTitle', { name: partner.name }), body: t('removeBody') }
      }
    >
      <Bound form={form} name="name">
        {(field) => <TextField {...field} label={t('name')} />}
      </Bound>
      <Bound form={form} name="contactPhone">
        {(field) => (
          <TextField {...field} label={t('phone')} inputMode="tel" onSubmitEditing={form.submit} />
        )}
      </Bound>
    </RecordSheet>
  );
}

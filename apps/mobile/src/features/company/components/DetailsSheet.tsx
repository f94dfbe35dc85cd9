import { Bound } from '../../../components/form/Bound';
import { FormSheet } from '../../../components/form/FormSheet';
import { LanguageChips } from '../../../components/LanguageChips';
import { EmailField, TextField } from '../../../components/ui/TextField';
import { useSettingsForm, type SettingsSheetProps } from '../hooks/useSettingsForm';
import { useCompanyText } from '../text';

export function DetailsSheet({ company, onClose }: SettingsSheetProps) {
  const t = useCompanyText();
  const { name, phone, replyEmail, waybillPrefix, language } = company;
  const form = useSettingsForm({ name, phone, replyEmail, waybillPrefix, language }, onClose);
  return (
    <FormSheet title={t('details')} form={form} onClose={onClose}>
      <Bound form={form} name="name">
        {(field) => <TextField {...field} label={t('name')} />}
      </Bound>
      <Bound form={form} name="phone">
        {(field) => <TextField {...field} label={t('phone')} inputMode="tel" />}
      </Bound>
      <Bound form={form} name="replyEmail">
        {(field) => <EmailField {...field} label={t('replyEmail')} />}
      </Bound>
      <Bound form={form} name="waybillPrefix">
        {(field) => (
          <TextField
            {...field}
            label={t('waybillPrefix')}
            hint={t('prefixHint')}
            autoCapitalize="characters"
          />
        )}
      </Bound>
      <Bound form={form} name="language">
        {(field) => <LanguageChips {...field} label={t('language')} />}
      </Bound>
    </FormSheet>
  );
}

import {
  DELETION_GRACE_DAYS,
  deletionRequest,
  privacyApi,
} from '@drumbun/shared/contracts/privacy';
import { Bound } from '../../../components/form/Bound';
import { FormSheet } from '../../../components/form/FormSheet';
import { useSchemaForm } from '../../../components/form/useSchemaForm';
import { Banner } from '../../../components/ui/Banner';
import { PasswordField } from '../../../components/ui/TextField';
import { useServices } from '../../../services/Services';
import { usePrivacyText } from '../text';

export function DeletionSheet({ onClose }: { onClose(): void }) {
  const t = usePrivacyText();
  const { api } = useServices();
  const form = useSchemaForm(deletionRequest, { password: '' }, async (body) => {
    await api.call(privacyApi.deleteCompany, { body });
    await api.signOut();
  });
  return (
    <FormSheet
      destructive
      title={t('deleteCompany')}
      form={form}
      submitLabel={t('deleteCompany')}
      onClose={onClose}
    >
      <Banner tone="warning" text={t('deleteHint', { days: DELETION_GRACE_DAYS })} />
      <Bound form={form} name="password">
        {(field) => <PasswordField {...field} label={t('password')} />}
      </Bound>
    </FormSheet>
  );
}

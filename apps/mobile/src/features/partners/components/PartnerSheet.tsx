import type { Partner } from '@drumbun/shared/contracts/partners';
import { useState } from 'react';
import { Bound } from '../../../components/form/Bound';
import { FormSheet } from '../../../components/form/FormSheet';
import { Button } from '../../../components/ui/Button';
import { Confirm } from '../../../components/ui/Confirm';
import { TextField } from '../../../components/ui/TextField';
import { useCommonText } from '../../../i18n/common';
import { usePartnerEditor } from '../hooks/usePartnerEditor';
import { usePartnersText } from '../text';

export function PartnerSheet({ partner, onClose }: { partner?: Partner; onClose(): void }) {
  const t = usePartnersText();
  const common = useCommonText();
  const { form, remove } = usePartnerEditor(partner, onClose);
  const [removing, setRemoving] = useState(false);

  return (
    <FormSheet title={t(partner ? 'edit' : 'add')} form={form} onClose={onClose}>
      <Bound form={form} name="name">
        {(field) => <TextField {...field} label={t('name')} />}
      </Bound>
      <Bound form={form} name="contactPhone">
        {(field) => (
          <TextField {...field} label={t('phone')} inputMode="tel" onSubmitEditing={form.submit} />
        )}
      </Bound>
      {partner && (
        <Button plain tone="urgent" label={common('remove')} onPress={() => setRemoving(true)} />
      )}
      {partner && removing && (
        <Confirm
          title={t('removeTitle', { name: partner.name })}
          body={t('removeBody')}
          confirmLabel={common('remove')}
          onConfirm={remove}
          onClose={() => setRemoving(false)}
        />
      )}
    </FormSheet>
  );
}

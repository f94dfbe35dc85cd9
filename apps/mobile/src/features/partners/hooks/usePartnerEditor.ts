import { partnerFields, partnersApi, type Partner } from '@drumbun/shared/contracts/partners';
import { useState } from 'react';
import { useSchemaForm } from '../../../components/form/useSchemaForm';
import { newId } from '../../../services/newId';
import { useSend } from '../../../store/queries';

export function usePartnerEditor(partner: Partner | undefined, onDone: () => void) {
  const send = useSend();
  // Fixed while the form is open, so that saving again after a lost reply adds nothing.
  const [id] = useState(() => partner?.id ?? newId());

  const form = useSchemaForm(
    partnerFields,
    partner ?? { name: '', contactPhone: '' },
    async (body) => {
      if (partner) await send(partnersApi.update, { params: { id }, body });
      else await send(partnersApi.create, { body: { ...body, id } });
      onDone();
    },
  );

  return { form, remove: () => send(partnersApi.archive, { params: { id } }).then(onDone) };
}

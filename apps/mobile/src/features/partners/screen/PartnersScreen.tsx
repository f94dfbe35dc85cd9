import { partnersApi, type Partner } from '@drumbun/shared/contracts/partners';
import { useState } from 'react';
import { useRead } from '../../../store/queries';
import { PartnerSheet } from '../components/PartnerSheet';
import { PartnersView } from './PartnersView';

export function PartnersScreen() {
  const partners = useRead(partnersApi.list, {});
  const [editing, setEditing] = useState<{ partner?: Partner }>();
  return (
    <>
      <PartnersView
        partners={partners}
        onAdd={() => setEditing({})}
        onOpen={(partner) => setEditing({ partner })}
      />
      {editing && <PartnerSheet {...editing} onClose={() => setEditing(undefined)} />}
    </>
  );
}

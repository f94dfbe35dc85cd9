import { companyApi } from '@drumbun/shared/contracts/company';
import { useState } from 'react';
import { Loaded } from '../../../components/ui/Loaded';
import { Screen } from '../../../components/ui/Screen';
import { useServices } from '../../../services/Services';
import { useRead, useSend } from '../../../store/queries';
import { ColorSheet } from '../components/ColorSheet';
import { DetailsSheet } from '../components/DetailsSheet';
import { PlanningSheet } from '../components/PlanningSheet';
import { useCompanyText } from '../text';
import { CompanyView } from './CompanyView';

const LOGO_TYPES = ['image/png', 'image/jpeg', 'image/webp'];
const SHEETS = { color: ColorSheet, details: DetailsSheet, planning: PlanningSheet };

export function CompanyScreen() {
  const t = useCompanyText();
  const send = useSend();
  const { documents } = useServices();
  const query = useRead(companyApi.get, {});
  const [editing, setEditing] = useState<keyof typeof SHEETS>();
  const Editor = editing && SHEETS[editing];

  async function chooseLogo() {
    const picked = await documents.pick(LOGO_TYPES);
    if (picked) await send(companyApi.setLogo, { file: picked.upload });
  }

  return (
    <Screen title={t('title')} back="/settings">
      <Loaded query={query}>
        {(company) => (
          <>
            <CompanyView
              company={company}
              onEdit={setEditing}
              onChooseLogo={chooseLogo}
              onRemoveLogo={() => send(companyApi.removeLogo, {})}
            />
            {Editor && <Editor company={company} onClose={() => setEditing(undefined)} />}
          </>
        )}
      </Loaded>
    </Screen>
  );
}

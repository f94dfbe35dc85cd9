import { EVERY_ROLE } from '@drumbun/shared/contracts/endpoint';
import { useState } from 'react';
import { Chips } from '../../../components/ui/Chips';
import { Screen } from '../../../components/ui/Screen';
import { useCommonText } from '../../../i18n/common';
import { useUser } from '../../../store/session';
import { Clip } from '../components/Clip';
import { Guide } from '../components/Guide';
import { SupportCard } from '../components/SupportCard';
import { useHelpText } from '../text';

export function HelpScreen() {
  const t = useHelpText();
  const common = useCommonText();
  const ownRole = useUser().role;
  const [role, setRole] = useState(ownRole);
  return (
    <Screen title={t('title')} back="/settings">
      {ownRole !== 'driver' && (
        <Chips
          tabs
          label={t('guide')}
          options={EVERY_ROLE.map((value) => ({ value, label: common(`role.${value}`) }))}
          value={role}
          onChange={setRole}
        />
      )}
      <Guide role={role} />
      <Clip key={role} role={role} />
      <SupportCard />
    </Screen>
  );
}

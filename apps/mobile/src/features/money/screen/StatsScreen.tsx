import { statsApi } from '@drumbun/shared/contracts/stats';
import Download from 'lucide-react-native/icons/download';
import { useState } from 'react';
import { Button } from '../../../components/ui/Button';
import { Screen } from '../../../components/ui/Screen';
import { useRead } from '../../../store/queries';
import { useIsDesk } from '../../../theme/useIsDesk';
import { PeriodPicker } from '../components/PeriodPicker';
import { ExportSheet } from '../components/stats/ExportSheet';
import { usePeriod, usePeriodLabel } from '../hooks/usePeriod';
import { useMoneyText } from '../text/overview';
import { StatsView } from './StatsView';

export function StatsScreen() {
  const t = useMoneyText();
  const isDesk = useIsDesk();
  const periodLabel = usePeriodLabel();
  const choice = usePeriod('month');
  const { period } = choice;
  const stats = useRead(statsApi.get, { query: period });
  const [exporting, setExporting] = useState(false);

  return (
    <Screen
      wide
      title={t('title')}
      subtitle={periodLabel(period)}
      actions={
        <Button
          main
          iconOnly={!isDesk}
          icon={Download}
          label={t('export')}
          onPress={() => setExporting(true)}
        />
      }
    >
      <PeriodPicker {...choice} />
      <StatsView stats={stats} period={period} />
      {exporting && <ExportSheet period={period} onClose={() => setExporting(false)} />}
    </Screen>
  );
}

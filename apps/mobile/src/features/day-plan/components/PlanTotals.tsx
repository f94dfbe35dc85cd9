import type { DayPlan, PlannedDay } from '@drumbun/shared/contracts/day-plans';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import { Banner } from '../../../components/ui/Banner';
import { ListRow } from '../../../components/ui/List';
import { useFormat } from '../../../i18n/useFormat';
import { Figures } from '../../routes/components/Figures';
import { useRoutesText } from '../../routes/text';
import { totalsOf, type Round } from '../model/rounds';
import { usePlanText } from '../text';

interface Props {
  plan: DayPlan;
  rounds: Round[];
  leftOut: PlannedDay['leftOut'];
}

export function PlanTotals({ plan: { request, entryOrder }, rounds, leftOut }: Props) {
  const t = usePlanText();
  const routes = useRoutesText();
  const format = useFormat();
  const { km, movingMin, stops, vans } = totalsOf(rounds);
  const savedKm = (entryOrder?.km ?? 0) - km;
  const savedMin = (entryOrder?.minutes ?? 0) - movingMin;

  return (
    <>
      <Figures
        figures={[
          [t('vansUsed'), routes('progress', { done: vans, total: request.vans.length })],
          [routes('distance'), format.km(km)],
          [routes('stops'), format.number(stops)],
        ]}
      />
      {leftOut.length > 0 && (
        <Banner
          tone="warning"
          text={t('leftOut', { awbs: leftOut.map(({ awb }) => awb).join(', ') })}
        />
      )}
      {/* Leaving orders out would pass for a saving. */}
      {leftOut.length === 0 && savedKm >= 1 && savedMin >= 1 && (
        <ListRow
          icon={TrendingDown}
          title={t('saves', { km: format.km(savedKm), duration: format.duration(savedMin) })}
          subtitle={t('savesAgainst')}
        />
      )}
    </>
  );
}

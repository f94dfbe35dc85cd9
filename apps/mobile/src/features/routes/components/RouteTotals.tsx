import type { RouteSummary } from '@drumbun/shared/contracts/route';
import { useFormat } from '../../../i18n/useFormat';
import { useRoutesText } from '../text';
import { Figures } from './Figures';

export function RouteTotals({ route }: { route: RouteSummary }) {
  const t = useRoutesText();
  const format = useFormat();
  const total = route.stopCount;
  const done = total - route.openStopCount;
  return (
    <Figures
      figures={[
        [t('distance'), format.km(route.totalKm)],
        [t('duration'), format.duration(route.totalMin)],
        [t('stops'), route.startedAt ? t('progress', { done, total }) : String(total)],
      ]}
    />
  );
}

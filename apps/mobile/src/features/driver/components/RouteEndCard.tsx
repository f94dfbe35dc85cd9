import Navigation from 'lucide-react-native/icons/navigation';
import { Button } from '../../../components/ui/Button';
import { Card } from '../../../components/ui/Card';
import { EmptyState } from '../../../components/ui/EmptyState';
import { useServices } from '../../../services/Services';
import type { WorkedRoute } from '../model/workedRoute';
import { useRouteText } from '../text/route';
import { CashInBag } from './Sums';

export function RouteEndCard({ route: { id, status, end } }: { route: WorkedRoute }) {
  const t = useRouteText();
  const { navigateTo } = useServices();
  const stage = status === 'finished' ? 'finished' : 'allDone';
  return (
    <Card>
      <EmptyState drawing="done" title={t(stage)} body={t(`${stage}Body`)} />
      {end && stage === 'allDone' && (
        <Button
          icon={Navigation}
          label={t('toEnd', { name: end.name ?? t('depot') })}
          onPress={() => navigateTo(`${end.lat},${end.lon}`)}
        />
      )}
      <CashInBag routeId={id} />
    </Card>
  );
}

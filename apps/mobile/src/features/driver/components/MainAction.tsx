import { SUCCESS_AT } from '@drumbun/shared/rules/stops';
import { router } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import Flag from 'lucide-react-native/icons/flag';
import Play from 'lucide-react-native/icons/play';
import { Button } from '../../../components/ui/Button';
import { useEnqueue } from '../../../store/queue';
import { useStopActions } from '../hooks/useStopActions';
import type { Visits } from '../hooks/useVisits';
import { routeItem } from '../model/items';
import { canBeDone, type Job } from '../model/visits';
import type { WorkedRoute } from '../model/workedRoute';
import { useRouteText } from '../text/route';
import { useVisitText } from '../text/visit';

interface Props {
  route: WorkedRoute;
  visits: Visits;
  jobs: Job[];
  onHandover(): void;
  onFinish(): void;
}

/** The one button under the thumb: whatever comes next. */
export function MainAction({ route, visits: { shown, show }, jobs, onHandover, onFinish }: Props) {
  const t = useRouteText();
  const visitText = useVisitText();
  const enqueue = useEnqueue();
  const { act } = useStopActions(jobs);

  if (route.status === 'assigned') {
    const start = () => enqueue([routeItem('start', route.id, route.name)], t('started'));
    return <Button main grow icon={Play} label={t('start')} onPress={start} />;
  }
  if (!shown) {
    if (route.status !== 'active')
      return <Button main grow label={t('myCash')} onPress={() => router.navigate('/my-cash')} />;
    return <Button main grow icon={Flag} label={t('finish')} onPress={onFinish} />;
  }
  if (route.status !== 'active' || shown.awaitsPickup || !jobs.every(canBeDone))
    return <Button main grow label={t('backToNext')} onPress={() => show()} />;

  const { kind } = shown.stop;
  const atDepot = () => act({ action: SUCCESS_AT[kind] });
  return (
    <Button
      main
      grow
      icon={Check}
      label={visitText(`do.${kind}`)}
      disabled={jobs.length === 0}
      onPress={shown.party ? onHandover : atDepot}
    />
  );
}

import { MAX_PLAN_ORDERS, type DayPlan } from '@drumbun/shared/contracts/day-plans';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { MapScreen } from '../../../components/map/MapScreen';
import { depotPin } from '../../../components/map/pins';
import { Button } from '../../../components/ui/Button';
import { EmptyState } from '../../../components/ui/EmptyState';
import { Loaded } from '../../../components/ui/Loaded';
import { useCommonText } from '../../../i18n/common';
import { PlanChoices } from '../components/PlanChoices';
import { PlanProgress } from '../components/PlanProgress';
import { useDayPlan } from '../hooks/useDayPlan';
import { usePlanSetup } from '../hooks/usePlanSetup';
import { usePlanText } from '../text';
import { ReviewView } from './ReviewView';

/** The choices outlive a plan, so that one that is cancelled or discarded can be tried another way. */
export function DayPlanScreen() {
  const t = usePlanText();
  const common = useCommonText();
  const setup = usePlanSetup();
  const { isOpen, plan, day, open, start, discard } = useDayPlan();
  const { choice, trip, fleet, toDepotId } = setup;
  const { chosen } = choice;
  const depot = trip?.depot;

  if (plan.data && day) return <ReviewView plan={plan.data} day={day} onDiscard={discard} />;

  const pins = [...setup.doors];
  if (depot) pins.push(depotPin('start', depot, depot.name ?? ''));
  const orderIds = chosen.map(({ id }) => id);
  const isComplete = fleet.vans.length > 0 && chosen.length > 0 && chosen.length <= MAX_PLAN_ORDERS;
  const hasStopped = plan.data?.status === 'failed' || plan.data?.status === 'discarded';

  const footer = isOpen ? (
    <Button
      grow
      tone="quiet"
      label={hasStopped ? t('startOver') : common('cancel')}
      onPress={discard}
    />
  ) : (
    <Button
      main
      grow
      icon={Sparkles}
      label={t('plan')}
      disabled={!trip || !isComplete}
      onPress={() => trip && start({ ...trip, ...fleet, orderIds, toDepotId })}
    />
  );

  function stateOf(current: DayPlan) {
    if (current.status === 'failed')
      return <EmptyState drawing="road" title={t('failed')} body={t('failedBody')} />;
    if (current.status === 'discarded') return <EmptyState drawing="road" title={t('discarded')} />;
    return <PlanProgress plan={current} />;
  }

  return (
    <MapScreen
      opensTall
      title={t('title')}
      back="/routes"
      map={{ pins, focus: { key: `${depot?.id} ${toDepotId} ${choice.ids.size}` } }}
      footer={footer}
    >
      {isOpen ? (
        <Loaded inset query={plan}>
          {stateOf}
        </Loaded>
      ) : (
        <PlanChoices setup={setup} onResume={open} />
      )}
    </MapScreen>
  );
}

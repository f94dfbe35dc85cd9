import type { DayPlan, PlannedDay } from '@drumbun/shared/contracts/day-plans';
import { useState } from 'react';
import { ScrollView } from 'react-native';
import { MapScreen, panelStyles } from '../../../components/map/MapScreen';
import { Column } from '../../../components/ui/Layout';
import { useFormat } from '../../../i18n/useFormat';
import type { Visit } from '../../routes/model/visits';
import { useRouteDrawing } from '../../routes/hooks/useRouteDrawing';
import { DriverButton } from '../components/DriverButton';
import { OpenedStops } from '../components/OpenedStops';
import { PlanDecision } from '../components/PlanDecision';
import { PlanTotals } from '../components/PlanTotals';
import { RoundDetail } from '../components/RoundDetail';
import { RoundCard } from '../components/RoundCard';
import { UnmetStops } from '../components/UnmetStops';
import { usePlanDrawing } from '../hooks/usePlanDrawing';
import { usePlanReview } from '../hooks/usePlanReview';
import { usePlanText } from '../text';

interface Props {
  plan: DayPlan;
  day: PlannedDay;
  onDiscard(): unknown;
}

/** All the routes on one map, or the one that is looked into. */
export function ReviewView({ plan, day, onDiscard }: Props) {
  const t = usePlanText();
  const format = useFormat();
  const review = usePlanReview(plan, day);
  const { rounds, drafts } = review;
  const [shownId, setShownId] = useState<string>();
  const [stopIds, setStopIds] = useState<string[]>([]);
  const shown = rounds.find(({ route }) => route.id === shownId);
  const allRounds = usePlanDrawing(rounds);
  const oneRound = useRouteDrawing(shown?.route, shown?.color);

  const open = ({ id }: Visit) => setStopIds([id]);
  const onPinPress = (ids: string[]) =>
    rounds.some(({ route }) => route.id === ids[0]) ? setShownId(ids[0]) : setStopIds(ids);

  return (
    <>
      <MapScreen
        title={t('title')}
        subtitle={format.dateTime(plan.request.startAt)}
        back="/routes"
        map={{ ...(shown ? oneRound : allRounds), focus: { key: shownId ?? plan.id }, onPinPress }}
        footer={drafts.length > 0 && <PlanDecision review={review} onDiscard={onDiscard} />}
      >
        <ScrollView key={shownId} contentContainerStyle={panelStyles.content}>
          <Column>
            {shown ? (
              <RoundDetail
                round={shown}
                driver={
                  drafts.includes(shown) && <DriverButton {...review.driverChoiceOf(shown)} />
                }
                onOpen={open}
                onClose={() => setShownId(undefined)}
              />
            ) : (
              <>
                <PlanTotals plan={plan} rounds={rounds} leftOut={day.leftOut} />
                <UnmetStops rounds={rounds} onOpen={open} />
                {rounds.map((round) => (
                  <RoundCard
                    key={round.route.id}
                    round={round}
                    onPress={() => setShownId(round.route.id)}
                  />
                ))}
              </>
            )}
          </Column>
        </ScrollView>
      </MapScreen>
      <OpenedStops rounds={rounds} stopIds={stopIds} onChange={setStopIds} />
    </>
  );
}

import { dayPlansApi, MAX_PLAN_ORDERS } from '@drumbun/shared/contracts/day-plans';
import { StyleSheet, View } from 'react-native';
import { Banner } from '../../../components/ui/Banner';
import { useFormat } from '../../../i18n/useFormat';
import { useRead } from '../../../store/queries';
import { space } from '../../../theme/theme';
import { DestinationChips } from '../../route-builder/components/picker/DestinationChips';
import { OrderPicker } from '../../route-builder/components/picker/OrderPicker';
import type { PlanSetup } from '../hooks/usePlanSetup';
import { usePlanText } from '../text';
import { SetupRows } from './SetupRows';

interface Props {
  setup: PlanSetup;
  onResume(planId: string): void;
}

export function PlanChoices({ setup, onResume }: Props) {
  const t = usePlanText();
  const format = useFormat();
  const unfinished = useRead(dayPlansApi.listOpen, {}).data?.[0];
  return (
    <>
      {unfinished && (
        <View style={styles.notice}>
          <Banner
            tone="calm"
            text={t('unfinished', { when: format.dateTime(unfinished.createdAt) })}
            action={{ label: t('resume'), onPress: () => onResume(unfinished.id) }}
          />
        </View>
      )}
      <OrderPicker choice={setup.choice}>
        <SetupRows setup={setup} />
        <DestinationChips value={setup.toDepotId} onChange={setup.setToDepotId} />
        {setup.choice.chosen.length > MAX_PLAN_ORDERS && (
          <Banner tone="warning" text={t('tooMany', { max: MAX_PLAN_ORDERS })} />
        )}
      </OrderPicker>
    </>
  );
}

const styles = StyleSheet.create({
  notice: { paddingHorizontal: space.lg, paddingBottom: space.sm },
});

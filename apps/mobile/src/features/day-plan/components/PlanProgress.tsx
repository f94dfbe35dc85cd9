import { PLANNING_STEPS, type DayPlan } from '@drumbun/shared/contracts/day-plans';
import { isBeingPlanned } from '@drumbun/shared/rules/day-plan';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { ActivityIndicator, ScrollView, StyleSheet, View } from 'react-native';
import { panelStyles } from '../../../components/map/MapScreen';
import { Column, Row } from '../../../components/ui/Layout';
import { Text } from '../../../components/ui/Text';
import { useFormat } from '../../../i18n/useFormat';
import { colors, radius } from '../../../theme/theme';
import { usePlanText } from '../text';

export function PlanProgress({ plan: { status, progress } }: { plan: DayPlan }) {
  const t = usePlanText();
  const format = useFormat();
  // The last step lasts until the finished routes are on screen.
  const shown = isBeingPlanned({ status }) ? status : 'saving';
  const current = PLANNING_STEPS.findIndex((step) => step === shown);

  return (
    <ScrollView contentContainerStyle={panelStyles.content}>
      <Column>
        <Text variant="hero" color={colors.primaryDark}>
          {format.percent(progress)}
        </Text>
        <View
          role="progressbar"
          aria-label={t('title')}
          aria-valuenow={Math.round(progress * 100)}
          style={styles.track}
        >
          <View style={[styles.done, { width: `${progress * 100}%` }]} />
        </View>
        {PLANNING_STEPS.map((step, index) => (
          <Row key={step} gap="md">
            {index < current && <CircleCheck size={20} color={colors.primaryDark} />}
            {index === current && <ActivityIndicator aria-hidden color={colors.primaryDark} />}
            {index > current && <Circle size={20} color={colors.borderStrong} />}
            <Text variant={index === current ? 'strong' : 'body'} muted={index !== current} grow>
              {t(`step.${step}`)}
            </Text>
          </Row>
        ))}
        <Text variant="small" muted>
          {t('keepsGoing')}
        </Text>
      </Column>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  track: { borderRadius: radius.pill, backgroundColor: colors.surfaceSoft },
  done: { height: 10, borderRadius: radius.pill, backgroundColor: colors.primary },
});

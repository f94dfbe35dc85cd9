import { router } from 'expo-router';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState } from 'react';
import { Button } from '../../../components/ui/Button';
import { Confirm } from '../../../components/ui/Confirm';
import { useToast } from '../../../store/toast';
import type { PlanReview } from '../hooks/usePlanReview';
import { usePlanText } from '../text';
import { DriverChooser } from './DriverButton';

/** Assigning first asks for each missing driver in turn. */
export function PlanDecision({ review, onDiscard }: { review: PlanReview; onDiscard(): unknown }) {
  const t = usePlanText();
  const toast = useToast();
  const [asking, setAsking] = useState<'discard' | 'driver'>();
  const close = () => setAsking(undefined);
  const { driverless } = review;

  async function assign() {
    if (driverless) return setAsking('driver');
    await review.assign();
    toast(t('assigned'));
    router.dismissTo('/routes');
  }

  return (
    <>
      <Button
        iconOnly
        tone="urgent"
        icon={Trash2}
        label={t('discardAll')}
        onPress={() => setAsking('discard')}
      />
      <Button main grow label={t('assignAll')} onPress={assign} />
      {asking === 'driver' && driverless && (
        <DriverChooser {...review.driverChoiceOf(driverless)} onClose={close} />
      )}
      {asking === 'discard' && (
        <Confirm
          title={t('discardTitle')}
          body={t('discardBody')}
          confirmLabel={t('discardAll')}
          onConfirm={onDiscard}
          onClose={close}
        />
      )}
    </>
  );
}

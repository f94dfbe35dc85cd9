import { Loaded } from '@drumbun/mobile/src/components/ui/Loaded';
import { Screen } from '@drumbun/mobile/src/components/ui/Screen';
import { useDocuments } from '@drumbun/mobile/src/hooks/useDocuments';
import { useRead } from '@drumbun/mobile/src/store/queries';
import {
  subscriptionApi,
  type PaymentRequest,
  type SubscriptionPlan,
} from '@drumbun/shared/contracts/subscription';
import { useState } from 'react';
import { PlanSheet } from '../components/PlanSheet';
import { useSubscriptionText } from '../text';
import { SubscriptionView } from './SubscriptionView';

export function SubscriptionScreen() {
  const t = useSubscriptionText();
  const { download } = useDocuments();
  const query = useRead(subscriptionApi.get, {});
  const [plan, setPlan] = useState<SubscriptionPlan>();

  const print = ({ id, reference }: PaymentRequest) =>
    download(subscriptionApi.print, { params: { id } }, { name: reference, format: 'pdf' });

  return (
    <Screen title={t('title')} back="/settings">
      <Loaded query={query}>
        {(subscription) => (
          <SubscriptionView {...subscription} onChoose={setPlan} onPrint={print} />
        )}
      </Loaded>
      {plan && (
        <PlanSheet
          plan={plan}
          billing={query.data?.requests[0]?.billing}
          onIssued={print}
          onClose={() => setPlan(undefined)}
        />
      )}
    </Screen>
  );
}

import { Loaded } from '@drumbun/mobile/src/components/ui/Loaded';
import { Screen } from '@drumbun/mobile/src/components/ui/Screen';
import { useRead } from '@drumbun/mobile/src/store/queries';
import {
  subscriptionApi,
  type PaymentRequest,
  type SubscriptionPlan,
} from '@drumbun/shared/contracts/subscription';
import { useState } from 'react';
import { PlanSheet } from '../components/PlanSheet';
import { RequestSheet } from '../components/RequestSheet';
import { useSubscriptionText } from '../text';
import { SubscriptionView } from './SubscriptionView';

export function SubscriptionScreen() {
  const t = useSubscriptionText();
  const query = useRead(subscriptionApi.get, {});
  const [plan, setPlan] = useState<SubscriptionPlan>();
  const [request, setRequest] = useState<PaymentRequest>();

  return (
    <Screen title={t('title')} back="/settings">
      <Loaded query={query}>
        {(subscription) => (
          <SubscriptionView {...subscription} onChoose={setPlan} onOpen={setRequest} />
        )}
      </Loaded>
      {plan && (
        <PlanSheet
          plan={plan}
          billing={query.data?.requests[0]?.billing}
          onIssued={setRequest}
          onClose={() => setPlan(undefined)}
        />
      )}
      {request && (
        <RequestSheet
          request={request}
          payTo={query.data?.payTo}
          onClose={() => setRequest(undefined)}
        />
      )}
    </Screen>
  );
}

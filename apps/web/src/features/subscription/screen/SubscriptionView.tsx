import { Card } from '@drumbun/mobile/src/components/ui/Card';
import { EmptyState } from '@drumbun/mobile/src/components/ui/EmptyState';
import { List, ListRow } from '@drumbun/mobile/src/components/ui/List';
import { Pill } from '@drumbun/mobile/src/components/ui/Pill';
import { Text } from '@drumbun/mobile/src/components/ui/Text';
import { useFormat } from '@drumbun/mobile/src/i18n/useFormat';
import type {
  PaymentRequest,
  Subscription,
  SubscriptionPlan,
} from '@drumbun/shared/contracts/subscription';
import Truck from 'lucide-react-native/icons/truck';
import { useSubscriptionText } from '../text';

interface Props extends Subscription {
  onChoose(plan: SubscriptionPlan): void;
  onOpen(request: PaymentRequest): unknown;
}

const TONES = { trial: 'warning', paid: 'calm', lapsed: 'urgent' } as const;

export function SubscriptionView({
  standing,
  activeDrivers,
  plans,
  requests,
  onChoose,
  onOpen,
}: Props) {
  const t = useSubscriptionText();
  const format = useFormat();
  const { state, until, planName } = standing;
  if (state === 'unlimited' || !until)
    return <EmptyState drawing="done" title={t('unlimited')} body={t('unlimitedBody')} />;

  return (
    <>
      <Card gap="sm" align="flex-start">
        <Pill tone={TONES[state]} label={t(state)} />
        <Text variant="title">
          {t(`${state}.until`, { date: format.date(until), plan: planName ?? '' })}
        </Text>
        <Text
          muted
        >{`${t('drivers', { count: activeDrivers })}. ${t(state === 'lapsed' ? 'meanwhile' : 'afterwards')}`}</Text>
      </Card>
      <Card title={t('plans')} gap="xs">
        <List>
          {plans.map((plan) => (
            <ListRow
              key={plan.name}
              icon={Truck}
              tone={plan.maxDrivers < activeDrivers ? 'quiet' : 'calm'}
              title={plan.name}
              subtitle={t('upTo', {
                count: plan.maxDrivers,
                price: format.money(plan.monthlyPrice, plan.currency),
              })}
              onPress={plan.maxDrivers < activeDrivers ? undefined : () => onChoose(plan)}
            />
          ))}
        </List>
      </Card>
      {requests.length > 0 && (
        <Card title={t('requests')} gap="xs">
          <List>
            {requests.map((request) => (
              <ListRow
                key={request.id}

                title={`${request.reference} · ${format.money(request.amount, request.currency)}`}
                subtitle={[
                  request.planName,
                  t('months', { count: request.months }),
                  format.date(request.createdAt),
                ].join(' · ')}
                trailing={
                  request.paidAt ? (
                    <Pill tone="calm" label={t('paid')} />
                  ) : (
                    <Pill tone="warning" label={t('waiting')} />
                  )
                }
                onPress={() => onOpen(request)}
              />
            ))}
          </List>
        </Card>
      )}
    </>
  );
}

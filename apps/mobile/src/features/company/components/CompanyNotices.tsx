import { supportApi } from '@drumbun/shared/contracts/account';
import { companyApi } from '@drumbun/shared/contracts/company';
import { subscriptionApi } from '@drumbun/shared/contracts/subscription';
import { differenceInDays } from 'date-fns/differenceInDays';
import { router } from 'expo-router';
import { Banner } from '../../../components/ui/Banner';
import { errorText } from '../../../i18n/errors';
import { useFormat } from '../../../i18n/useFormat';
import { useServices } from '../../../services/Services';
import { useRead, useSend } from '../../../store/queries';
import { useCompany, useUser } from '../../../store/session';
import { useToast } from '../../../store/toast';
import { useCompanyText } from '../text';
import { FirstStepsCard } from './FirstStepsCard';

const WARN_DAYS_AHEAD = 7;

/** What the office should know before it starts work. Draws nothing for a company in good order. */
export function CompanyNotices() {
  return (
    <>
      {useCompany()?.confirmed === false && <Unconfirmed />}
      <SubscriptionEnding />
      <FirstStepsCard />
    </>
  );
}

function Unconfirmed() {
  const t = useCompanyText();
  const { role, email } = useUser();
  const send = useSend();
  const toast = useToast();
  const support = useRead(supportApi.get, {}).data;
  if (!support) return null;
  if (!support.sendsEmail) return <Banner tone="warning" text={t('unconfirmedNoMail')} />;

  const resend = () =>
    send(companyApi.resendConfirmation, {}).then(() => toast(t('resent', { email })));
  return (
    <Banner
      tone="warning"
      text={t('unconfirmed')}
      action={role === 'admin' ? { label: t('resend'), onPress: resend } : undefined}
    />
  );
}

function SubscriptionEnding() {
  const t = useCompanyText();
  const format = useFormat();
  const { role } = useUser();
  const { WebPage } = useServices();
  const standing = useRead(subscriptionApi.standing, {}).data;
  if (!standing?.until || differenceInDays(standing.until, new Date()) >= WARN_DAYS_AHEAD)
    return null;

  const action =
    role === 'admin' && !WebPage
      ? { label: t('renew'), onPress: () => router.push('/settings/subscription') }
      : undefined;
  if (standing.state === 'lapsed')
    return (
      <Banner tone="urgent" text={errorText({ code: 'SUBSCRIPTION_LAPSED' })} action={action} />
    );
  return (
    <Banner
      tone="warning"
      text={t('endsSoon', { date: format.date(standing.until) })}
      action={action}
    />
  );
}

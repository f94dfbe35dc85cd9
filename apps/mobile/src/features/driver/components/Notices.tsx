import { AppError } from '@drumbun/shared/errors/app-error';
import { router } from 'expo-router';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import { useSelector } from 'react-redux';
import { Banner } from '../../../components/ui/Banner';
import { Button } from '../../../components/ui/Button';
import { errorText } from '../../../i18n/errors';
import { useServices } from '../../../services/Services';
import { offlineSlice } from '../../../store/offline';
import { useQueue } from '../../../store/queue';
import { useLocationAccess } from '../hooks/useTracking';
import { useQueueText } from '../text/queue';
import { useRouteText } from '../text/route';

const openQueue = () => router.push('/my-route/queue');

export function PendingBadge() {
  const t = useQueueText();
  const total = useQueue().filter(({ state }) => state === 'waiting').length;
  if (total === 0) return null;
  return (
    <Button tone="warning" icon={CloudUpload} label={t('pending', { total })} onPress={openQueue} />
  );
}

export function RejectedNotice() {
  const t = useQueueText();
  const count = useQueue().filter(({ state }) => state === 'rejected').length;
  const action = { label: t('seeWhy'), onPress: openQueue };
  return count > 0 && <Banner tone="urgent" text={t('rejected', { count })} action={action} />;
}

export function ConnectionNotice() {
  const t = useRouteText();
  const failure = useSelector(offlineSlice.selectors.failure);
  if (failure?.code === 'UNREACHABLE') return <Banner tone="quiet" text={t('offline')} />;
  return failure && <Banner tone="warning" text={errorText(failure)} />;
}

export function TrackingNotice() {
  const t = useRouteText();
  const { openSettings } = useServices();
  const { allowed, check } = useLocationAccess();

  async function turnOn() {
    if (await check({ ask: true })) return;
    if (!openSettings) throw new AppError('LOCATION_UNAVAILABLE');
    await openSettings();
  }

  const action = { label: t('turnOn'), onPress: turnOn };
  return allowed === false && <Banner tone="warning" text={t('trackingOff')} action={action} />;
}

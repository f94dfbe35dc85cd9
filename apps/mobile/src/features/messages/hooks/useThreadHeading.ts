import type { Thread } from '@drumbun/shared/contracts/messages';
import { useCommonText } from '../../../i18n/common';
import { useUser } from '../../../store/session';
import { useMessagesText } from '../text/threads';

/** Names a thread by who is at its other end, and by its route. */
export function useThreadHeading(route: Thread['route'] | undefined) {
  const t = useMessagesText();
  const common = useCommonText();
  const { role } = useUser();
  if (!route) return { title: t('title') };
  return {
    title: role === 'driver' ? t('dispatch') : (route.driverName ?? t('noDriver')),
    subtitle: `${common('routeNumber', { number: route.number })} · ${route.name}`,
  };
}

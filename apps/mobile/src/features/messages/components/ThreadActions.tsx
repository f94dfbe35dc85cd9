import type { Thread } from '@drumbun/shared/contracts/messages';
import { router } from 'expo-router';
import PhoneIncoming from 'lucide-react-native/icons/phone-incoming';
import Route from 'lucide-react-native/icons/route';
import { Button } from '../../../components/ui/Button';
import { useCommonText } from '../../../i18n/common';
import { useServices } from '../../../services/Services';
import { useUser } from '../../../store/session';
import { useToast } from '../../../store/toast';
import { useIsDesk } from '../../../theme/useIsDesk';
import { useMessagesText } from '../text/threads';

export function ThreadActions({ route: { id, number, driverId } }: Pick<Thread, 'route'>) {
  const t = useMessagesText();
  const common = useCommonText();
  const { name } = useUser();
  const { push } = useServices();
  const toast = useToast();
  const iconOnly = !useIsDesk();

  async function askToCall(userId: string) {
    await push.send(userId, t('callTitle'), t('callBody', { name }));
    toast(t('callAsked'));
  }

  return (
    <>
      {driverId && (
        <Button
          iconOnly={iconOnly}
          icon={PhoneIncoming}
          label={t('askToCall')}
          onPress={() => askToCall(driverId)}
        />
      )}
      <Button
        iconOnly
        icon={Route}
        label={common('routeNumber', { number })}
        onPress={() => router.push(`/routes/${id}`)}
      />
    </>
  );
}

import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import { Button } from '../../../components/ui/Button';
import { List } from '../../../components/ui/List';
import { Loaded } from '../../../components/ui/Loaded';
import { Sheet } from '../../../components/ui/Sheet';
import { Text } from '../../../components/ui/Text';
import { OpenRouteRow } from '../../routes/components/OpenRouteRow';
import { useOpenRoutes } from '../../routes/hooks/useOpenRoutes';
import { useOrderText } from '../text/order';

/** Takes a waiting order, ticked, to an open route's Add orders or to a new route. */
export function WhichRouteSheet({ orderId, onClose }: { orderId: string; onClose(): void }) {
  const t = useOrderText();
  const routes = useOpenRoutes();

  function goTo(screen: string) {
    onClose();
    router.push(`/routes/${screen}?orderIds=${orderId}`);
  }

  return (
    <Sheet
      title={t('plan')}
      onClose={onClose}
      footer={<Button main icon={Plus} label={t('newRoute')} onPress={() => goTo('new')} />}
    >
      <Loaded query={routes}>
        {(open) => (
          <List>
            {open.length === 0 && <Text muted>{t('noOpenRoutes')}</Text>}
            {open.map((route) => (
              <OpenRouteRow key={route.id} route={route} onPress={() => goTo(`${route.id}/add`)} />
            ))}
          </List>
        )}
      </Loaded>
    </Sheet>
  );
}

import { routesApi } from '@drumbun/shared/contracts/routes';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useState } from 'react';
import { View } from 'react-native';
import { Mark } from '../../../components/map/Mark';
import { List, ListRow } from '../../../components/ui/List';
import { Sheet } from '../../../components/ui/Sheet';
import { Text } from '../../../components/ui/Text';
import { dotted } from '../../../i18n/dotted';
import { useFormat } from '../../../i18n/useFormat';
import { useSend } from '../../../store/queries';
import { useToast } from '../../../store/toast';
import { useVisitWords } from '../../routes/hooks/useVisitWords';
import type { Visit } from '../../routes/model/visits';
import { PinSheet } from '../../route-stop/components/PinSheet';
import { StopFacts } from '../../route-stop/components/StopFacts';
import { useStopText } from '../../route-stop/text';
import { useLoadWords } from '../hooks/useLoadWords';
import { gapKm, type Round } from '../model/rounds';
import { usePlanText } from '../text';

interface Props {
  visit: Visit;
  rounds: Round[];
  onClose(): void;
}

/** A stop, and the other vans that could take its order, the nearest first. */
export function PlanStopSheet({ visit, rounds, onClose }: Props) {
  const t = usePlanText();
  const stopText = useStopText();
  const format = useFormat();
  const words = useVisitWords();
  const loadOf = useLoadWords();
  const send = useSend();
  const toast = useToast();
  const [pinning, setPinning] = useState(false);
  const { routeId, orderId, side, lat } = visit.stop;
  const others = rounds
    .filter(({ route }) => route.id !== routeId)
    .map((round) => ({ round, km: gapKm(round, visit) }))
    .sort((a, b) => a.km - b.km || 0);

  async function moveTo({ route, name }: Round) {
    const body = { orderIds: visit.orders.map(({ id }) => id), toRouteId: route.id };
    await send(routesApi.moveOrders, { params: { id: routeId }, body });
    toast(t('moved', { plate: name }));
    onClose();
  }

  return (
    <Sheet title={words.title(visit)} onClose={onClose}>
      <StopFacts visit={visit} onLeave={onClose} />
      {lat === null && (
        <ListRow icon={MapPin} title={stopText('placePin')} onPress={() => setPinning(true)} />
      )}
      {others.length > 0 && (
        <View>
          <Text variant="label" muted>
            {t('moveTo')}
          </Text>
          <List>
            {others.map(({ round, km }) => (
              <ListRow
                key={round.route.id}
                title={round.name}
                subtitle={dotted([
                  loadOf(round),
                  km < Infinity && t('passes', { km: format.km(km) }),
                ])}
                trailing={<Mark shape="van" color={round.color} label={round.label} />}
                onPress={() => moveTo(round)}
              />
            ))}
          </List>
        </View>
      )}
      {pinning && side && <PinSheet orderId={orderId} side={side} onClose={onClose} />}
    </Sheet>
  );
}

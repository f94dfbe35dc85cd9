import { isOpen } from '@drumbun/shared/rules/stops';
import Flag from 'lucide-react-native/icons/flag';
import { Banner } from '../../../../components/ui/Banner';
import { Button } from '../../../../components/ui/Button';
import { Sheet } from '../../../../components/ui/Sheet';
import { useEnqueue } from '../../../../store/queue';
import { useVisitWords } from '../../hooks/useVisitWords';
import { routeItem } from '../../model/items';
import type { Visit } from '../../model/visits';
import type { WorkedRoute } from '../../model/workedRoute';
import { useRouteText } from '../../text/route';
import { CashInBag } from '../Sums';

interface Props {
  route: WorkedRoute;
  visits: Visit[];
  onClose(): void;
}

export function FinishSheet({ route, visits, onClose }: Props) {
  const t = useRouteText();
  const { titleOf, fewOf } = useVisitWords();
  const enqueue = useEnqueue();
  const open = visits.filter(({ stop }) => isOpen(stop)).map(titleOf);
  const onVan = route.orders.filter(({ holder }) => holder.id === route.id).map(({ awb }) => awb);
  const finish = () =>
    enqueue([routeItem('finish', route.id, route.name)], t('finished')).then(onClose);

  return (
    <Sheet
      title={t('finish')}
      onClose={onClose}
      footer={<Button main icon={Flag} label={t('finish')} onPress={finish} />}
    >
      {open.length > 0 && (
        <Banner tone="warning" text={`${t('stillOpen', { count: open.length })}\n${fewOf(open)}`} />
      )}
      {onVan.length > 0 && <Banner tone="quiet" text={`${t('onVan')}: ${fewOf(onVan)}`} />}
      <CashInBag routeId={route.id} />
    </Sheet>
  );
}

import { toLoad } from '@drumbun/shared/rules/cargo';
import { isOpen } from '@drumbun/shared/rules/stops';
import Boxes from 'lucide-react-native/icons/boxes';
import ScanBarcode from 'lucide-react-native/icons/scan-barcode';
import ScanSearch from 'lucide-react-native/icons/scan-search';
import { useState } from 'react';
import { List, ListRow } from '../../../components/ui/List';
import { Sheet } from '../../../components/ui/Sheet';
import { useEnqueue } from '../../../store/queue';
import { RoutePapers } from '../../labels/components/RoutePapers';
import { FindSheet } from '../../scanning/components/FindSheet';
import { PieceCheckSheet } from '../../scanning/components/PieceCheckSheet';
import { answerTo } from '../../scanning/model/answers';
import { useScanText } from '../../scanning/text';
import type { Visits } from '../hooks/useVisits';
import { pieceCheckItem } from '../model/items';
import type { WorkedRoute } from '../model/workedRoute';
import { QuickAction } from './QuickAction';

/** What concerns the whole van: finding a parcel's stop, checking the load, and the papers. */
export function CargoAction({ route, visits }: { route: WorkedRoute; visits: Visits }) {
  const t = useScanText();
  const enqueue = useEnqueue();
  const [sheet, setSheet] = useState<'menu' | 'find' | 'load'>();
  const close = () => setSheet(undefined);

  function find(awb: string) {
    const calls = visits.all.filter(({ jobs }) => jobs.some(({ order }) => order.awb === awb));
    const visit = calls.find(({ stop }) => isOpen(stop)) ?? calls.at(-1);
    if (!visit) return answerTo(t, { kind: 'wrong_parcel', awb });
    visits.show(visit);
    return undefined;
  }

  return (
    <>
      <QuickAction icon={Boxes} label={t('cargo')} onPress={() => setSheet('menu')} />
      {sheet && (
        <Sheet title={t('cargo')} onClose={close}>
          <List>
            <ListRow icon={ScanSearch} title={t('find')} onPress={() => setSheet('find')} />
            {route.stops.some(isOpen) && (
              <ListRow
                icon={ScanBarcode}
                title={t('check.load')}
                onPress={() => setSheet('load')}
              />
            )}
            <RoutePapers route={route} />
          </List>
          {sheet === 'find' && <FindSheet onFind={find} onClose={close} />}
          {sheet === 'load' && (
            <PieceCheckSheet
              checkId={route.id}
              checkpoint="load"
              expected={toLoad(route)}
              onRoute={route.orders}
              onFinish={(check) => enqueue([pieceCheckItem(route, check)]).then(close)}
              onClose={close}
            />
          )}
        </Sheet>
      )}
    </>
  );
}

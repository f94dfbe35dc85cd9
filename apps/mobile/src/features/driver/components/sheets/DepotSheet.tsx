import Warehouse from 'lucide-react-native/icons/warehouse';
import { List, ListRow } from '../../../../components/ui/List';
import { Sheet } from '../../../../components/ui/Sheet';
import { useCopy } from '../../../../store/offline';
import { useStopActions } from '../../hooks/useStopActions';
import { useVisitText } from '../../text/visit';
import type { JobsSheetProps } from './props';

export function DepotSheet({ jobs, onClose }: JobsSheetProps) {
  const t = useVisitText();
  const { act } = useStopActions(jobs);
  const named = useCopy()?.depots ?? [];
  // A company may plan its routes from a bare point.
  const depots = named.length > 0 ? named : [{ id: undefined, name: t('depot'), address: '' }];

  return (
    <Sheet title={t('whichDepot')} onClose={onClose}>
      <List>
        {depots.map(({ id, name, address }) => (
          <ListRow
            key={id ?? name}
            icon={Warehouse}
            title={name}
            subtitle={address}
            onPress={() => act({ action: 'depot', depotId: id }).then(onClose)}
          />
        ))}
      </List>
    </Sheet>
  );
}

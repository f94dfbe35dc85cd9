import Truck from 'lucide-react-native/icons/truck';
import Warehouse from 'lucide-react-native/icons/warehouse';
import { useState } from 'react';
import { List, ListRow } from '../../../components/ui/List';
import { dotted } from '../../../i18n/dotted';
import { useFormat } from '../../../i18n/useFormat';
import { DepotSheet } from '../../fleet/components/DepotSheet';
import { TripSheet } from '../../route-builder/components/TripSheet';
import { useBuilderText } from '../../route-builder/text';
import type { PlanSetup } from '../hooks/usePlanSetup';
import { usePlanText } from '../text';
import { FleetSheet } from './FleetSheet';

/** Where the vans leave from, and which of them go: each a line that opens its sheet. */
export function SetupRows({ setup }: { setup: PlanSetup }) {
  const t = usePlanText();
  const builder = useBuilderText();
  const format = useFormat();
  const [editing, setEditing] = useState<'trip' | 'fleet'>();
  const close = () => setEditing(undefined);
  const { trip, fleet } = setup;
  const count = fleet.vans.length;
  const leaves = trip?.startAt ? format.dateTime(trip.startAt) : builder('now');
  const limit = fleet.maxHours && t('within', { duration: format.duration(fleet.maxHours * 60) });

  return (
    <>
      <List>
        <ListRow
          icon={Warehouse}
          tone={trip ? 'calm' : 'warning'}
          title={trip?.depot.name ?? builder('firstDepot')}
          subtitle={
            trip ? dotted([leaves, builder(`crew.${trip.crew}`)]) : builder('firstDepotBody')
          }
          onPress={() => setEditing('trip')}
        />
        <ListRow
          icon={Truck}
          tone={count ? 'calm' : 'warning'}
          title={count ? t('vans', { count }) : t('noVans')}
          subtitle={dotted([t(`goal.${fleet.goal}`), limit])}
          onPress={() => setEditing('fleet')}
        />
      </List>
      {editing === 'trip' && !trip && <DepotSheet onClose={close} />}
      {editing === 'trip' && trip && (
        <TripSheet withoutVan trip={trip} onSave={setup.changeTrip} onClose={close} />
      )}
      {editing === 'fleet' && (
        <FleetSheet fleet={fleet} onChange={setup.changeFleet} onClose={close} />
      )}
    </>
  );
}

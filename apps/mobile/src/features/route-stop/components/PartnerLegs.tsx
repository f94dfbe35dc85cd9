import type { Route } from '@drumbun/shared/contracts/route';
import { isOpen } from '@drumbun/shared/rules/stops';
import Handshake from 'lucide-react-native/icons/handshake';
import { useState } from 'react';
import { ListRow } from '../../../components/ui/List';
import { useStopText } from '../text';
import { PartnerLegSheet } from './PartnerLegSheet';

/** A row for each partner that has stops on the route. */
export function PartnerLegs({ route }: { route: Route }) {
  const partnerIds = new Set(route.stops.flatMap((stop) => stop.partnerId ?? []));
  return [...partnerIds].map((id) => <PartnerLeg key={id} route={route} partnerId={id} />);
}

function PartnerLeg({ route, partnerId }: { route: Route; partnerId: string }) {
  const t = useStopText();
  const [open, setOpen] = useState(false);
  const stops = route.stops.filter((stop) => stop.partnerId === partnerId);
  const name = stops[0]?.partnerName ?? t('partner');
  const done = stops.filter((stop) => !isOpen(stop)).length;
  return (
    <>
      <ListRow
        icon={Handshake}
        title={name}
        subtitle={t('partnerProgress', { done, total: stops.length })}
        onPress={() => setOpen(true)}
      />
      {open && (
        <PartnerLegSheet
          leg={{ ...route, stops }}
          partner={{ id: partnerId, name }}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}

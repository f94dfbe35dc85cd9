import { pieceChecksApi, type PieceCheck } from '@drumbun/shared/contracts/piece-checks';
import type { Route } from '@drumbun/shared/contracts/route';
import { toLoad, toUnload } from '@drumbun/shared/rules/cargo';
import type { LucideIcon } from 'lucide-react-native';
import PackageOpen from 'lucide-react-native/icons/package-open';
import ScanBarcode from 'lucide-react-native/icons/scan-barcode';
import { useState } from 'react';
import { List, ListRow } from '../../../components/ui/List';
import { useSend } from '../../../store/queries';
import { useToast } from '../../../store/toast';
import { useScanText } from '../text';
import { PieceCheckSheet } from './PieceCheckSheet';

/** The office's rows for scanning a van in and out, each shown only when it has parcels to check. */
export function DepotChecks({ route, onDone }: { route: Route; onDone(): void }) {
  const t = useScanText();
  const send = useSend();
  const toast = useToast();
  const [checkpoint, setCheckpoint] = useState<'load' | 'unload'>();
  const { depot, parcels } = toUnload(route);
  const lists = { load: toLoad(route), unload: parcels };

  // Loading completes no stop: that would start the route, and tell customers that it is on its way.
  async function finish(body: PieceCheck, foundIds: string[]) {
    const params = { id: route.id };
    if (checkpoint === 'unload') {
      const found = parcels.filter(({ order }) => foundIds.includes(order.id));
      const left = {
        stopIds: found.map(({ stop }) => stop.id),
        depotId: depot?.depotId ?? undefined,
      };
      await send(pieceChecksApi.unload, { params, body: { ...body, ...left } });
    } else await send(pieceChecksApi.record, { params, body });
    toast(t(checkpoint === 'unload' ? 'unloaded' : 'checkSaved'));
    onDone();
  }

  const row = (kind: keyof typeof lists, icon: LucideIcon) =>
    lists[kind].length > 0 && (
      <ListRow icon={icon} title={t(`check.${kind}`)} onPress={() => setCheckpoint(kind)} />
    );
  return (
    <>
      <List>
        {route.openStopCount > 0 && row('load', ScanBarcode)}
        {row('unload', PackageOpen)}
      </List>
      {checkpoint && (
        <PieceCheckSheet
          checkId={route.id}
          checkpoint={checkpoint}
          expected={lists[checkpoint]}
          onRoute={route.orders}
          onFinish={finish}
          onClose={() => setCheckpoint(undefined)}
        />
      )}
    </>
  );
}

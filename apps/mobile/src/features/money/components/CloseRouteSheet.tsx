import { routesApi } from '@drumbun/shared/contracts/routes';
import { useSend } from '../../../store/queries';
import { useCashText } from '../text/cash';
import { CountSheet } from './cash/CountSheet';

export function CloseRouteSheet({ routeId, onClose }: { routeId: string; onClose(): void }) {
  const t = useCashText();
  const send = useSend();
  return (
    <CountSheet
      routeId={routeId}
      purpose={t('closeRoute')}
      onCounted={(counted) => send(routesApi.close, { params: { id: routeId }, body: { counted } })}
      onClose={onClose}
    />
  );
}

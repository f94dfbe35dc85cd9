import { cashApi } from '@drumbun/shared/contracts/cash';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import { useState } from 'react';
import { Button } from '../../../../components/ui/Button';
import { useSend } from '../../../../store/queries';
import { useCashText } from '../../text/cash';
import { CountSheet } from './CountSheet';

/** Takes in a route's cash without closing it, or what synced after it closed. */
export function CountButton({ routeId, title }: { routeId: string; title?: string }) {
  const t = useCashText();
  const send = useSend();
  const [counting, setCounting] = useState(false);
  return (
    <>
      <Button icon={HandCoins} label={t('takeIn')} onPress={() => setCounting(true)} />
      {counting && (
        <CountSheet
          routeId={routeId}
          title={title}
          onCounted={(counted) =>
            send(cashApi.handOver, { params: { id: routeId }, body: { counted } })
          }
          onClose={() => setCounting(false)}
        />
      )}
    </>
  );
}

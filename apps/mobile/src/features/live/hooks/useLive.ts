import { liveApi } from '@drumbun/shared/contracts/live';
import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent, useMemo } from 'react';
import { useNow } from '../../../hooks/useNow';
import { useRead } from '../../../store/queries';

const TICK_MS = 20_000;

/** The vans and the concerns, which time alone also changes. `now` follows the server's clock. */
export function useLive() {
  const inView = useIsFocused();
  const vans = useRead(liveApi.vans, inView ? {} : null);
  const attention = useRead(liveApi.attention, inView ? {} : null);
  const serverNow = vans.latest?.now;
  const heard = useMemo(
    () => ({ server: serverNow ? Date.parse(serverNow) : Date.now(), here: Date.now() }),
    [serverNow],
  );
  const tickedAt = useNow(TICK_MS);

  const askAgain = useEffectEvent(() => inView && attention.data && attention.refetch());
  useEffect(() => void askAgain(), [tickedAt]);

  return {
    vans: { ...vans, data: vans.latest?.vans },
    attention: { ...attention, data: attention.latest },
    now: heard.server + Math.max(0, tickedAt - heard.here),
  };
}

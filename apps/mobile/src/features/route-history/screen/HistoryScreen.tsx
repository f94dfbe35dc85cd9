import { isOpen } from '@drumbun/shared/rules/stops';
import { router, useLocalSearchParams } from 'expo-router';
import { useCallback, useState } from 'react';
import { CloseRouteSheet } from '../../money/components/CloseRouteSheet';
import { WithRoute } from '../../routes/components/WithRoute';
import type { Visit } from '../../routes/model/visits';
import { CorrectionSheet } from '../components/CorrectionSheet';
import { HistoryView } from './HistoryView';

export function HistoryScreen() {
  const [closing, setClosing] = useState('close' in useLocalSearchParams());
  const [correcting, setCorrecting] = useState<Visit>();
  const open = useCallback((visit: Visit) => {
    if (isOpen(visit.stop)) router.push(`/routes/${visit.stop.routeId}?stopId=${visit.id}`);
    else setCorrecting(visit);
  }, []);

  return (
    <WithRoute>
      {(route, notice) => (
        <>
          <HistoryView
            route={route}
            notice={notice}
            onOpen={open}
            onCloseRoute={() => setClosing(true)}
          />
          {closing && <CloseRouteSheet routeId={route.id} onClose={() => setClosing(false)} />}
          {correcting && (
            <CorrectionSheet visit={correcting} onClose={() => setCorrecting(undefined)} />
          )}
        </>
      )}
    </WithRoute>
  );
}

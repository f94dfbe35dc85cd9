import { isOpen } from '@drumbun/shared/rules/stops';
import { createSelector } from '@reduxjs/toolkit';
import { useSelector } from 'react-redux';
import { Pill } from '../../../components/ui/Pill';
import { useCommonText } from '../../../i18n/common';
import { offlineSlice } from '../../../store/offline';
import type { Visit } from '../model/visits';
import { useVisitText } from '../text/visit';

const pendingStopIds = createSelector(
  offlineSlice.selectors.items,
  (items) =>
    new Set(
      items.map(({ kind, request, state }) => {
        if (state !== 'waiting') return undefined;
        if (kind === 'action') return request.params.id;
        return kind === 'photo' || kind === 'payment' ? request.body.stopId : undefined;
      }),
    ),
);

/** What a visit is for, or how it ended, and whether the office has yet to hear of it. */
export function VisitPills({ visit: { stop, jobs } }: { visit: Visit }) {
  const t = useVisitText();
  const common = useCommonText();
  const isPending = useSelector((state: Parameters<typeof pendingStopIds>[0]) =>
    jobs.some((job) => pendingStopIds(state).has(job.stop.id)),
  );
  const isReturn = stop.kind === 'delivery' && stop.side === 'sender';

  return (
    <>
      {isOpen(stop) && (
        <Pill tone="calm" label={isReturn ? t('return') : common(`stop.${stop.kind}`)} />
      )}
      {stop.state === 'done' && <Pill tone="quiet" label={t(`do.${stop.kind}`)} />}
      {stop.state === 'depot' && <Pill tone="quiet" label={t('action.depot')} />}
      {stop.state === 'failed' && (
        <Pill tone="urgent" label={common(`reason.${stop.failReason ?? 'other'}`)} />
      )}
      {isPending && <Pill tone="warning" label={t('pending')} />}
    </>
  );
}

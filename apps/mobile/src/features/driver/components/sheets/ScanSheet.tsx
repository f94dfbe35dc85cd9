import type { PieceCheck } from '@drumbun/shared/contracts/piece-checks';
import { useState } from 'react';
import { useEnqueue } from '../../../../store/queue';
import { PieceCheckSheet } from '../../../scanning/components/PieceCheckSheet';
import { actionItem, pieceCheckItem } from '../../model/items';
import type { WorkedRoute } from '../../model/workedRoute';
import { useVisitText } from '../../text/visit';
import { HandoverSheet } from './HandoverSheet';
import type { JobsSheetProps } from './props';

/** Scans a visit's parcels, then completes it for those that were there. The others stay open. */
export function ScanSheet({ route, jobs, onClose }: JobsSheetProps & { route: WorkedRoute }) {
  const enqueue = useEnqueue();
  const t = useVisitText();
  const [atDoor, setAtDoor] = useState<string[]>();
  const jobsOf = (orderIds: string[]) => jobs.filter(({ order }) => orderIds.includes(order.id));
  const stop = jobs[0]?.stop;

  async function finish(check: PieceCheck, foundIds: string[]) {
    // A tap of its own, so that undoing the stop does not take the check with it.
    await enqueue([pieceCheckItem(route, check)]);
    if (stop?.side) return setAtDoor(foundIds);
    const action = check.checkpoint === 'load' ? 'picked_up' : 'depot';
    await enqueue(
      jobsOf(foundIds).map((job) => actionItem(job, { action })),
      t(`do.${check.checkpoint}`),
    );
    onClose();
  }

  if (!stop) return null;
  if (atDoor) return <HandoverSheet jobs={jobsOf(atDoor)} onClose={onClose} />;
  return (
    <PieceCheckSheet
      checkId={stop.id}
      checkpoint={stop.kind}
      expected={jobs}
      onRoute={route.orders}
      onFinish={finish}
      onClose={onClose}
    />
  );
}

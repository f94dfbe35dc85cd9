import type { RouteSummary } from '../contracts/route.ts';

export const hasStarted = ({ status }: Pick<RouteSummary, 'status'>) =>
  status !== 'draft' && status !== 'assigned';

export const hasEnded = ({ status }: Pick<RouteSummary, 'status'>) =>
  status === 'finished' || status === 'closed';

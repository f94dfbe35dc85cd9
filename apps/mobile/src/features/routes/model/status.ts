import type { RouteSummary } from '@drumbun/shared/contracts/route';

export const hasEnded = ({ status }: Pick<RouteSummary, 'status'>) =>
  status === 'finished' || status === 'closed';

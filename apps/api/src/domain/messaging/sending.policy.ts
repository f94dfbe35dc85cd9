import type { Notification } from '@drumbun/shared/contracts/notifications';
import type { SendOutcome } from '../../common/message-sender.ts';

const RETRY_DELAYS_SECONDS = [10, 60, 300];
export const MAX_ATTEMPTS = 1 + RETRY_DELAYS_SECONDS.length;

export const secondsBeforeNextTry = (attempts: number) => RETRY_DELAYS_SECONDS[attempts - 1] ?? 0;

export type Progress = Pick<Notification, 'status' | 'reason' | 'receipt' | 'attempts'> & {
  version: number;
};

/** What became of one try, as the provider answered it or reported it later. */
export interface TryResult {
  version: number;
  outcome: SendOutcome | 'delivered' | 'read';
}

const SENT = { status: 'sent', reason: null } as const;

/** What the provider's answer changes; null if a report or a resend has overtaken it. */
export function afterAnswer(progress: Progress, result: TryResult): Partial<Progress> | null {
  if (progress.status !== 'queued' || progress.version !== result.version) return null;
  const { outcome } = result;
  return outcome === 'refused' || outcome === 'unreachable'
    ? afterFailure(progress, outcome)
    : SENT;
}

/** What a status report changes, if anything: they come late, twice and in any order. */
export function afterReport(progress: Progress, result: TryResult): Partial<Progress> | null {
  const { outcome, version } = result;
  const isCurrent = version === progress.version;
  if (outcome === 'delivered' || outcome === 'read') {
    // Whichever try arrived, the customer has it; only a resend not yet begun still goes out.
    const awaitsResend = progress.status === 'queued' && progress.attempts === 0;
    return progress.receipt === 'read' || awaitsResend ? null : { ...SENT, receipt: outcome };
  }
  if (!isCurrent || progress.receipt) return null;
  // A new version, so that this try's late "sent" or a repeat of this report changes nothing.
  return outcome === 'sent' ? SENT : { ...afterFailure(progress, outcome), version: version + 1 };
}

const afterFailure = ({ attempts }: Progress, reason: 'refused' | 'unreachable') =>
  reason === 'unreachable' && attempts < MAX_ATTEMPTS
    ? ({ status: 'queued', reason: null } as const)
    : ({ status: 'failed', reason } as const);

import type { SendOutcome } from '../../../common/message-sender.ts';

/** Carries one channel's messages. `cause` is for the operator's log, so it holds only codes. */
export type Provider<Message> = (
  message: Message,
) => Promise<{ outcome: SendOutcome; cause?: string }>;

import type {
  MessageSender,
  OutgoingMessage,
  SendOutcome,
} from '@drumbun/api/common/message-sender';

/** Keeps each message instead of sending it. */
export class Outbox implements MessageSender {
  readonly messages: OutgoingMessage[] = [];

  isSetUp() {
    return true;
  }

  async send(message: OutgoingMessage): Promise<SendOutcome> {
    this.messages.push(message);
    return 'sent';
  }
}

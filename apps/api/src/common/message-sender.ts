import type { Language } from '@drumbun/shared/contracts/common';

export interface EmailMessage {
  channel: 'email';
  to: string;
  fromName: string;
  replyTo: string | null;
  subject: string;
  text: string;
  html: string;
}

export interface WhatsAppMessage {
  channel: 'whatsapp';
  to: string;
  language: Language;
  template: string;
  parameters: string[];
  trackingToken: string;
  /** The template as the customer reads it. */
  text: string;
  /** Comes back in the provider's status reports. */
  reference: string;
}

export type OutgoingMessage = EmailMessage | WhatsAppMessage;

/** `refused` cannot succeed on another try; `unreachable` may. */
export type SendOutcome = 'sent' | 'refused' | 'unreachable';

export abstract class MessageSender {
  abstract isSetUp(channel: OutgoingMessage['channel']): boolean;
  abstract send(message: OutgoingMessage): Promise<SendOutcome>;
}

import type { Language } from '@drumbun/shared/contracts/common';
import type { Company } from '@drumbun/shared/contracts/company';
import { inkOn } from '@drumbun/shared/rules/brand';
import { compact } from 'es-toolkit';
import type { EmailMessage } from './message-sender.ts';
import { render } from './templates.ts';

type Letterhead = Pick<Company, 'name' | 'brandColor' | 'logoUrl' | 'replyEmail'>;

export const DRUMBUN_LETTERHEAD: Letterhead = {
  name: 'Drumbun',
  brandColor: '#0F766E',
  logoUrl: null,
  replyEmail: null,
};

/** Plain text throughout: the layout escapes it. */
export interface Letter {
  language: Language;
  subject: string;
  heading: string;
  paragraphs: string[];
  details?: [label: string, value: string][];
  button?: { label: string; url: string };
  footnote?: string;
}

/** An email in the company's branding, as HTML and as text, ready for `MessageSender`. */
export function brandedEmail(to: string, from: Letterhead, letter: Letter): EmailMessage {
  const { subject, heading, paragraphs, details = [], button, footnote } = letter;
  const text = compact([
    heading,
    ...paragraphs,
    details.map((detail) => detail.join(': ')).join('\n'),
    button && `${button.label}: ${button.url}`,
    from.name,
    footnote,
  ]).join('\n\n');
  const html = render('email', { ...letter, details, from, ink: inkOn(from.brandColor) });
  return {
    channel: 'email',
    to,
    fromName: from.name,
    replyTo: from.replyEmail,
    subject,
    text,
    html,
  };
}

import { DELETION_GRACE_DAYS } from '@drumbun/shared/contracts/privacy';
import type { User } from '@drumbun/shared/contracts/users';
import type { Letter } from '../../common/email.ts';

export type AccountMail = 'confirmation' | 'invitation' | 'reset' | 'deletion';

type Words = Record<AccountMail, { subject: string; body: string; button: string }>;

const english = (company: string): Words => ({
  confirmation: {
    subject: 'Confirm your email',
    body: `${company} is ready to work. Once you confirm this address, your customers get their updates too.`,
    button: 'Confirm my email',
  },
  invitation: {
    subject: `Join ${company} on Drumbun`,
    body: 'Choose a password to sign in, on the web or in the phone app. The link works for 7 days.',
    button: 'Choose my password',
  },
  reset: {
    subject: 'Reset your password',
    body: 'The link works once, for 2 hours. If you did not ask for it, you can ignore this email.',
    button: 'Choose a new password',
  },
  deletion: {
    subject: `${company} will be deleted`,
    body: `Everyone has been signed out. In ${DELETION_GRACE_DAYS} days all of the company's data will be erased for good, unless you cancel.`,
    button: 'Cancel the deletion',
  },
});

const romanian = (company: string): Words => ({
  confirmation: {
    subject: 'Confirmă-ți emailul',
    body: `${company} poate începe lucrul. După ce confirmi această adresă, primesc vești și clienții tăi.`,
    button: 'Confirmă emailul',
  },
  invitation: {
    subject: `Intră în echipa ${company} pe Drumbun`,
    body: 'Alege o parolă ca să intri în cont, pe web sau în aplicație. Linkul este valabil 7 zile.',
    button: 'Alege parola',
  },
  reset: {
    subject: 'Resetează-ți parola',
    body: 'Linkul merge o singură dată, timp de 2 ore. Dacă nu l-ai cerut tu, poți ignora acest email.',
    button: 'Alege o parolă nouă',
  },
  deletion: {
    subject: `Firma ${company} va fi ștearsă`,
    body: `Toți utilizatorii au fost deconectați. În ${DELETION_GRACE_DAYS} zile toate datele firmei se șterg definitiv, dacă nu anulezi.`,
    button: 'Anulează ștergerea',
  },
});

export function accountLetter(kind: AccountMail, to: User, company: string, url: string): Letter {
  const { language, name } = to;
  const { subject, body, button } = (language === 'ro' ? romanian : english)(company)[kind];
  const greeting = language === 'ro' ? `Bună, ${name}!` : `Hello ${name},`;
  return {
    language,
    subject,
    heading: subject,
    paragraphs: [greeting, body],
    button: { label: button, url },
  };
}

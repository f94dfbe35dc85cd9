import { defineText } from '@drumbun/mobile/src/i18n/i18n';

export const useAccountText = defineText('account', {
  en: {
    signUp: 'Create your company',
    company: 'Company name',
    name: 'Your name',
    email: 'Email',
    password: 'Password',
    passwordHint: 'At least 8 characters',
    haveAccount: 'I already have an account',
    choosePassword: 'Choose your password',
    saveAndEnter: 'Save and sign in',
    open: 'Open Drumbun',
    confirmEmail: 'Confirm my email',
    'confirmEmail.why':
      'Once it is confirmed, your customers get their WhatsApp and email updates.',
    'confirmEmail.done': 'Your email is confirmed',
    cancelDeletion: 'Keep my company',
    'cancelDeletion.why':
      'This cancels the deletion. Your data is as you left it, and everyone can sign in again.',
    'cancelDeletion.done': 'Your company will not be deleted',
  },
  ro: {
    signUp: 'Creează-ți firma',
    company: 'Numele firmei',
    name: 'Numele tău',
    email: 'Email',
    password: 'Parolă',
    passwordHint: 'Cel puțin 8 caractere',
    haveAccount: 'Am deja un cont',
    choosePassword: 'Alege-ți parola',
    saveAndEnter: 'Salvează și intră',
    open: 'Deschide Drumbun',
    confirmEmail: 'Confirmă emailul',
    'confirmEmail.why': 'După confirmare, clienții tăi primesc vești pe WhatsApp și pe email.',
    'confirmEmail.done': 'Emailul este confirmat',
    cancelDeletion: 'Păstrează firma',
    'cancelDeletion.why':
      'Așa anulezi ștergerea. Datele sunt cum le-ai lăsat și toți pot intra din nou în cont.',
    'cancelDeletion.done': 'Firma nu va fi ștearsă',
  },
});

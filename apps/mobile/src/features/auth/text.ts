import { defineText } from '../../i18n/i18n';

export const useAuthText = defineText('auth', {
  en: {
    tagline: 'Orders, routes and cash, in one place.',
    signIn: 'Sign in',
    email: 'Email',
    password: 'Password',
    createCompany: 'Create your company on the web',
    forgot: 'Forgot your password?',
    resetTitle: 'Reset your password',
    sendLink: 'Email me a link',
    resetHint: 'A driver who reads no email can ask an admin for a new password.',
    linkSent: 'If that email has an account, a link is on its way.',
  },
  ro: {
    tagline: 'Comenzi, rute și bani, într-un singur loc.',
    signIn: 'Intră în cont',
    email: 'Email',
    password: 'Parolă',
    createCompany: 'Creează-ți firma pe web',
    forgot: 'Am uitat parola',
    resetTitle: 'Resetează-ți parola',
    sendLink: 'Trimite-mi un link',
    resetHint: 'Un șofer care nu folosește emailul poate cere o parolă nouă administratorului.',
    linkSent: 'Dacă emailul are un cont, linkul este pe drum.',
  },
});

import { defineText } from '../../i18n/i18n';

export const useAuthText = defineText('auth', {
  en: {
    tagline: 'Orders, routes and cash, in one place.',
    signIn: 'Sign in',
    email: 'Email',
    password: 'Password',
  },
  ro: {
    tagline: 'Comenzi, rute și bani, într-un singur loc.',
    signIn: 'Intră în cont',
    email: 'Email',
    password: 'Parolă',
  },
});

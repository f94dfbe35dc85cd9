import { defineText } from '../i18n/i18n';

export const useNavigationText = defineText('navigation', {
  en: {
    orders: 'Orders',
    routes: 'Routes',
    live: 'Map',
    money: 'Money',
    'my-route': 'My route',
    'my-cash': 'My cash',
    messages: 'Messages',
    settings: 'Settings',
    lostTitle: 'This page does not exist',
    goHome: 'Go to the start',
  },
  ro: {
    orders: 'Comenzi',
    routes: 'Rute',
    live: 'Hartă',
    money: 'Bani',
    'my-route': 'Ruta mea',
    'my-cash': 'Banii mei',
    messages: 'Mesaje',
    settings: 'Setări',
    lostTitle: 'Pagina nu există',
    goHome: 'Mergi la început',
  },
});

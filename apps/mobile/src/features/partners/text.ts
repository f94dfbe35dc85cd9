import { defineText } from '../../i18n/i18n';

export const usePartnersText = defineText('partners', {
  en: {
    title: 'Partner couriers',
    emptyTitle: 'No partners yet',
    emptyBody: 'Add the couriers who take your parcels where your own vans do not go.',
    add: 'Add a partner',
    edit: 'Edit partner',
    name: 'Name',
    phone: 'Phone',
    removeTitle: 'Remove {{name}}?',
    removeBody: 'Routes that already use this partner keep it.',
  },
  ro: {
    title: 'Curieri parteneri',
    emptyTitle: 'Încă nu ai parteneri',
    emptyBody: 'Adaugă curierii care îți duc coletele acolo unde mașinile tale nu ajung.',
    add: 'Adaugă un partener',
    edit: 'Modifică partenerul',
    name: 'Nume',
    phone: 'Telefon',
    removeTitle: 'Elimini {{name}}?',
    removeBody: 'Rutele care folosesc deja acest partener îl păstrează.',
  },
});

import { defineText } from '../../i18n/i18n';

export const useTariffsText = defineText('tariffs', {
  en: {
    title: 'Tariffs',
    emptyTitle: 'No tariffs yet',
    emptyBody: 'Set a price per kilogram for each direction, and new orders price themselves.',
    add: 'Add a tariff',
    edit: 'Edit tariff',
    fromCountry: 'From',
    toCountry: 'To',
    perKg: 'Price per kg',
    minimum: 'Minimum price',
    rate: '{{perKg}} per kg · at least {{minimum}}',
    removeTitle: 'Remove this tariff?',
    removeBody: 'Orders already entered keep their price.',
  },
  ro: {
    title: 'Tarife',
    emptyTitle: 'Încă nu ai tarife',
    emptyBody:
      'Pune un preț pe kilogram pentru fiecare sens, iar comenzile noi se calculează singure.',
    add: 'Adaugă un tarif',
    edit: 'Modifică tariful',
    fromCountry: 'Din',
    toCountry: 'Către',
    perKg: 'Preț pe kg',
    minimum: 'Preț minim',
    rate: '{{perKg}} pe kg · minimum {{minimum}}',
    removeTitle: 'Elimini tariful?',
    removeBody: 'Comenzile deja introduse își păstrează prețul.',
  },
});

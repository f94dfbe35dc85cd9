import type { Milestone, Stage } from './progress.policy.ts';

const en = {
  stages: {
    registered: ['Your order is registered', 'The pickup time will show here once it is planned.'],
    pickup_planned: ['The pickup is planned', 'Please have the parcel packed and ready.'],
    pickup_failed: ['We could not pick up the parcel', 'The next attempt will show here.'],
    picked_up: ['The parcel was picked up', 'It is with our driver.'],
    in_transit: ['The parcel is on its way', 'It is travelling towards its destination.'],
    at_depot: ['The parcel is at our depot', 'It is waiting for the next leg of its journey.'],
    with_partner: ['The parcel is on its way', 'A partner courier is carrying it.'],
    out_for_delivery: ['The parcel is out for delivery', "This is the driver's next stop."],
    delivery_failed: ['We could not deliver the parcel', 'The next attempt will show here.'],
    delivered: ['The parcel was delivered', 'Thank you for your trust.'],
    returning: ['The parcel is being returned', 'It is going back to the sender.'],
    returned: ['The parcel was returned', 'It is back with the sender.'],
    cancelled: ['No longer active', 'This order was cancelled.'],
  } satisfies Record<Stage, [headline: string, note: string]>,
  milestones: {
    registered: 'Order registered',
    picked_up: 'Picked up',
    in_transit: 'In transit',
    out_for_delivery: 'Out for delivery',
    delivered: 'Delivered',
    returning: 'Return requested',
    returned: 'Returned to the sender',
  } satisfies Record<Milestone, string>,
  waybill: 'Waybill',
  journey: 'Journey',
  expectedPickup: 'Estimated pickup',
  expectedDelivery: 'Estimated delivery',
  today: 'Today',
  localTime: 'local time',
  stopsBefore: (count: number) =>
    ["Yours is the driver's next stop", 'One stop before yours'][count] ??
    `${count} stops before yours`,
  sender: 'From',
  recipient: 'To',
  call: 'Call us',
  write: 'Email us',
  missing: 'We cannot find this parcel',
  missingNote: 'Check that you opened the whole link, or ask your courier to send it again.',
  other: { language: 'ro', name: 'Română' },
};

const ro: typeof en = {
  stages: {
    registered: ['Comanda este înregistrată', 'Ora ridicării apare aici imediat ce o planificăm.'],
    pickup_planned: ['Ridicarea este programată', 'Vă rugăm să aveți coletul ambalat și pregătit.'],
    pickup_failed: ['Nu am putut ridica coletul', 'Următoarea încercare va apărea aici.'],
    picked_up: ['Coletul a fost ridicat', 'Se află la șoferul nostru.'],
    in_transit: ['Coletul este pe drum', 'Se îndreaptă spre destinație.'],
    at_depot: ['Coletul este în depozitul nostru', 'Așteaptă următoarea cursă.'],
    with_partner: ['Coletul este pe drum', 'Îl transportă un curier partener.'],
    out_for_delivery: ['Coletul este în curs de livrare', 'Este următoarea oprire a șoferului.'],
    delivery_failed: ['Nu am putut livra coletul', 'Următoarea încercare va apărea aici.'],
    delivered: ['Coletul a fost livrat', 'Vă mulțumim pentru încredere.'],
    returning: ['Coletul este în retur', 'Se întoarce la expeditor.'],
    returned: ['Coletul a fost returnat', 'A ajuns înapoi la expeditor.'],
    cancelled: ['Nu mai este activ', 'Această comandă a fost anulată.'],
  },
  milestones: {
    registered: 'Comandă înregistrată',
    picked_up: 'Ridicat',
    in_transit: 'În tranzit',
    out_for_delivery: 'În curs de livrare',
    delivered: 'Livrat',
    returning: 'Retur solicitat',
    returned: 'Returnat expeditorului',
  },
  waybill: 'AWB',
  journey: 'Drumul coletului',
  expectedPickup: 'Ridicare estimată',
  expectedDelivery: 'Livrare estimată',
  today: 'Astăzi',
  localTime: 'ora locală',
  stopsBefore: (count) =>
    ['Sunteți următoarea oprire', 'O oprire până la dumneavoastră'][count] ??
    `${count} opriri până la dumneavoastră`,
  sender: 'De la',
  recipient: 'Către',
  call: 'Sunați-ne',
  write: 'Scrieți-ne',
  missing: 'Nu găsim acest colet',
  missingNote: 'Verificați că ați deschis linkul întreg sau cereți-l din nou curierului.',
  other: { language: 'en', name: 'English' },
};

export const TRACKING_WORDS = { en, ro };

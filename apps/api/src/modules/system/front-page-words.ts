export const FRONT_PAGE_WORDS = {
  en: {
    headline: 'From the order to the door, without a phone call',
    lead: 'Dispatch, routes and a driver app for couriers with 1 to 50 vans, local or between Romania, the UK and the EU.',
    signUp: 'Create your company',
    signIn: 'Sign in',
    otherLanguage: { code: 'ro', name: 'Română' },
    journey: ['Suceava', 'Calais', 'London'],
    features: [
      [
        'Orders in seconds',
        'Paste a WhatsApp message or import your spreadsheet, then print the labels.',
      ],
      [
        'Routes on real roads',
        'Stops in the best order, with honest times that count the ferry and the driver’s rest.',
      ],
      [
        'Drivers work offline',
        'Photos, signatures and payments wait on the phone until the signal returns.',
      ],
      ['Customers know', 'WhatsApp updates and a tracking page, under your own name and logo.'],
      [
        'Every leu accounted for',
        'Lei, pounds and euros by driver and route, with Excel and PDF for the accountant.',
      ],
      [
        'Your data stays yours',
        'No other company can see it, and you can export or erase it at any time.',
      ],
    ],
  },
  ro: {
    headline: 'De la comandă până la ușă, fără niciun telefon',
    lead: 'Dispecerat, rute și aplicație de șofer pentru curieri cu 1–50 de mașini, în țară sau între România, Regatul Unit și UE.',
    signUp: 'Creează-ți firma',
    signIn: 'Intră în cont',
    otherLanguage: { code: 'en', name: 'English' },
    journey: ['Suceava', 'Calais', 'Londra'],
    features: [
      [
        'Comenzi în câteva secunde',
        'Lipești mesajul de pe WhatsApp sau imporți tabelul, apoi tipărești etichetele.',
      ],
      [
        'Rute pe drumuri reale',
        'Opriri în cea mai bună ordine, cu ore care țin cont de feribot și de odihna șoferului.',
      ],
      [
        'Șoferii lucrează fără semnal',
        'Pozele, semnăturile și încasările așteaptă pe telefon până revine semnalul.',
      ],
      [
        'Clienții sunt anunțați',
        'Mesaje pe WhatsApp și pagină de urmărire, cu numele și sigla firmei tale.',
      ],
      [
        'Fiecare leu, la vedere',
        'Lei, lire și euro pe șofer și pe rută, cu Excel și PDF pentru contabil.',
      ],
      [
        'Datele rămân ale tale',
        'Nicio altă firmă nu le vede și le poți exporta sau șterge oricând.',
      ],
    ],
  },
};

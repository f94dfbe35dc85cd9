import { defineText } from '../../i18n/i18n';

export const useHelpText = defineText('help', {
  en: {
    title: 'Help',
    guide: 'Guide',
    watch: 'Watch it in half a minute',
    contact: 'Talk to a person',
    write: 'Write to support',
    writeHint: '{{email}} · in Romanian or English',
    noSupport: 'Ask whoever runs this server: no support address is set.',
    onboarding: 'Ask for help setting up',
    onboardingHint: 'We call you and set up the company together.',
    phone: 'Phone to call',
    note: 'When, and what about',
    send: 'Send the request',
    sent: 'Request sent. We will call you.',
    'dispatcher.parcel': 'Take an order',
    'dispatcher.parcel.how':
      'In Orders, add one and paste the customer’s message: the form fills itself in. A spreadsheet can be imported whole.',
    'dispatcher.road': 'Plan a route',
    'dispatcher.road.how':
      'In Routes, pick the orders and a depot, then Optimise. Drag a stop if you know better, and assign a driver.',
    'dispatcher.van': 'Follow the day',
    'dispatcher.van.how':
      'The map shows each van and its times. Whatever needs you is listed there, one tap from its remedy.',
    'dispatcher.money': 'Close the route',
    'dispatcher.money.how':
      'When the van is home, count the cash in each currency. Drumbun shows what it expects and keeps the difference on record.',
    'driver.van': 'Start the route',
    'driver.van.how':
      'My route shows one stop at a time. Call, WhatsApp and Navigate are one tap each.',
    'driver.parcel': 'At the door',
    'driver.parcel.how':
      'Photograph each parcel that you pick up. Tap Delivered when you hand it over. A wrong tap can be undone for a few seconds.',
    'driver.money': 'Take the money',
    'driver.money.how':
      'The amount due is on the stop. Log fuel, ferry and tolls too, so that the bag adds up at the end.',
    'driver.offline': 'No signal',
    'driver.offline.how':
      'Keep working. Everything is kept on the phone and sent, in order, when the signal returns.',
    'admin.done': 'Set up the company',
    'admin.done.how':
      'In Settings, add your logo and colour, your depot and your vans. Confirm your email so that customers get messages.',
    'admin.chat': 'Bring in the team',
    'admin.chat.how':
      'In People, invite dispatchers and drivers by email, or give them a password yourself.',
    'admin.parcel': 'Set your prices',
    'admin.parcel.how':
      'A tariff fills in each order’s price from its weight. Commission can differ by driver.',
    'admin.money': 'See the money',
    'admin.money.how':
      'Money shows who holds cash, who still owes and what each driver earned. Export Excel or PDF for the accountant.',
  },
  ro: {
    title: 'Ajutor',
    guide: 'Ghid',
    watch: 'Vezi în jumătate de minut',
    contact: 'Vorbește cu un om',
    write: 'Scrie la asistență',
    writeHint: '{{email}} · în română sau engleză',
    noSupport: 'Întreabă administratorul serverului: nu este setată o adresă de asistență.',
    onboarding: 'Cere ajutor la configurare',
    onboardingHint: 'Te sunăm și configurăm firma împreună.',
    phone: 'Telefonul la care să sunăm',
    note: 'Când și despre ce',
    send: 'Trimite cererea',
    sent: 'Cererea a fost trimisă. Te vom suna.',
    'dispatcher.parcel': 'Preia o comandă',
    'dispatcher.parcel.how':
      'În Comenzi, adaugă una și lipește mesajul clientului: formularul se completează singur. Un tabel se poate importa cu totul.',
    'dispatcher.road': 'Planifică o rută',
    'dispatcher.road.how':
      'În Rute, alege comenzile și depozitul, apoi Optimizează. Mută o oprire dacă știi mai bine și alocă un șofer.',
    'dispatcher.van': 'Urmărește ziua',
    'dispatcher.van.how':
      'Harta arată fiecare mașină și orele ei. Tot ce are nevoie de tine apare acolo, la o apăsare de rezolvare.',
    'dispatcher.money': 'Închide ruta',
    'dispatcher.money.how':
      'Când mașina se întoarce, numără banii în fiecare monedă. Drumbun arată cât ar trebui să fie și păstrează diferența în evidență.',
    'driver.van': 'Pornește ruta',
    'driver.van.how':
      'Ruta mea îți arată câte o oprire. Suni, scrii pe WhatsApp sau navighezi dintr-o apăsare.',
    'driver.parcel': 'La ușă',
    'driver.parcel.how':
      'Fă o poză fiecărui colet ridicat. Apasă Livrat când îl predai. O apăsare greșită se poate anula câteva secunde.',
    'driver.money': 'Încasează',
    'driver.money.how':
      'Suma de încasat apare pe oprire. Notează și motorina, feribotul și taxele de drum, ca banii să iasă la final.',
    'driver.offline': 'Fără semnal',
    'driver.offline.how':
      'Lucrează mai departe. Totul rămâne pe telefon și se trimite, în ordine, când revine semnalul.',
    'admin.done': 'Configurează firma',
    'admin.done.how':
      'În Setări, pune sigla și culoarea, depozitul și mașinile. Confirmă emailul ca să primească mesaje clienții.',
    'admin.chat': 'Adu echipa',
    'admin.chat.how': 'În Echipa, invită dispecerii și șoferii pe email sau dă-le tu o parolă.',
    'admin.parcel': 'Stabilește prețurile',
    'admin.parcel.how':
      'Tariful completează prețul fiecărei comenzi după greutate. Comisionul poate fi diferit de la un șofer la altul.',
    'admin.money': 'Vezi banii',
    'admin.money.how':
      'În Bani vezi la cine este numerarul, cine mai are de plată și cât a câștigat fiecare șofer. Exportă Excel sau PDF pentru contabil.',
  },
});

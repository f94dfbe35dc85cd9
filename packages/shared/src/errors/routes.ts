import type { Refusals } from './refusal.ts';

export const routeErrors = {
  PHOTO_REQUIRED: {
    status: 422,
    en: 'Take a photo of the parcel first.',
    ro: 'Fă mai întâi o poză coletului.',
  },
  REASON_REQUIRED: {
    status: 422,
    en: 'Say why the stop failed.',
    ro: 'Spune de ce nu a reușit oprirea.',
  },
  WRONG_ACTION: {
    status: 422,
    en: 'That cannot be done at this kind of stop.',
    ro: 'Acțiunea nu se potrivește cu acest tip de oprire.',
  },
  NOT_COLLECTED: {
    status: 409,
    en: 'This parcel has not been picked up yet.',
    ro: 'Coletul nu a fost încă ridicat.',
  },
  NOTHING_TO_CORRECT: {
    status: 409,
    en: 'Nothing has been recorded at this stop yet.',
    ro: 'La această oprire nu s-a înregistrat încă nimic.',
  },
  STOP_TIME_IN_FUTURE: {
    status: 422,
    en: 'That time has not come yet.',
    ro: 'Ora aleasă este în viitor.',
  },
  STOP_TIME_BEFORE_ROUTE: {
    status: 422,
    en: 'That is more than a day before the route started. Check the date.',
    ro: 'Ora aleasă este cu peste o zi înainte de începerea rutei. Verifică data.',
  },
  STOP_TIME_OUT_OF_TURN: {
    status: 409,
    en: 'The time must come after the order’s previous step, and before its next.',
    ro: 'Ora trebuie să fie după pasul anterior al comenzii și înaintea celui următor.',
  },
  CORRECT_LATER_FIRST: {
    status: 409,
    en: 'This order has a later stop. Correct or remove that one first.',
    ro: 'Comanda are o oprire ulterioară. Corecteaz-o sau scoate-o mai întâi pe aceea.',
  },
  ORDER_CLAIMED: {
    status: 409,
    en: 'Order {awb} is already on route {number}.',
    ro: 'Comanda {awb} este deja pe ruta {number}.',
  },
  ORDER_NOT_ROUTABLE: {
    status: 409,
    en: 'Order {awb} is cancelled or has already arrived.',
    ro: 'Comanda {awb} este anulată sau a ajuns deja la destinație.',
  },
  TOO_MANY_STOPS: {
    status: 422,
    en: 'A route takes at most {max} stops; this one would have {count}.',
    ro: 'O rută poate avea cel mult {max} de opriri; aceasta ar avea {count}.',
  },
  TOO_FEW_VANS: {
    status: 422,
    en: 'A route takes at most {max} stops, so these orders need at least {needed} vans.',
    ro: 'O rută are cel mult {max} de opriri, deci e nevoie de cel puțin {needed} mașini.',
  },
  PLATE_TAKEN: {
    status: 409,
    en: 'You already have a van with the plate {plate}.',
    ro: 'Ai deja o mașină cu numărul {plate}.',
  },
  NAMED_TWICE: {
    status: 400,
    en: 'Something is in this list twice',
    ro: 'Lista conține o dublură',
  },
  PLAN_NOT_READY: {
    status: 409,
    en: 'This plan has no routes to assign.',
    ro: 'Planul nu are rute de alocat.',
  },
  PLAN_ASSIGNED: {
    status: 409,
    en: 'The drivers already have these routes.',
    ro: 'Șoferii au primit deja aceste rute.',
  },
  DELIVERY_BEFORE_PICKUP: {
    status: 422,
    en: 'A delivery cannot come before its pickup.',
    ro: 'Livrarea nu poate fi înaintea ridicării.',
  },
  OPTIMISATION_UNAVAILABLE: {
    status: 409,
    en: 'Optimisation unavailable',
    ro: 'Optimizare indisponibilă',
  },
  ROUTE_CHANGED: {
    status: 409,
    en: 'The route has changed in the meantime. Look at it again.',
    ro: 'Ruta s-a schimbat între timp. Verific-o din nou.',
  },
  ROUTE_NOT_DRAFT: {
    status: 409,
    en: 'This route is no longer a draft.',
    ro: 'Ruta nu mai este o ciornă.',
  },
  ROUTE_NEEDS_DRIVER: {
    status: 409,
    en: 'Give the route to an active driver first.',
    ro: 'Alocă mai întâi ruta unui șofer activ.',
  },
  ROUTE_STARTED: {
    status: 409,
    en: 'This route has already started.',
    ro: 'Ruta a început deja.',
  },
  ROUTE_ENDED: {
    status: 409,
    en: 'This route has already ended.',
    ro: 'Ruta s-a încheiat deja.',
  },
  ROUTE_TAKEN_AWAY: {
    status: 409,
    en: 'Dispatch has taken this route off your list.',
    ro: 'Dispeceratul a scos această rută din lista ta.',
  },
} satisfies Refusals;

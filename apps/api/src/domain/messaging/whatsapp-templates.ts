import type { Language } from '@drumbun/shared/contracts/common';
import type { Notification } from '@drumbun/shared/contracts/notifications';
import type { Order } from '@drumbun/shared/contracts/order';
import type { Stop } from '@drumbun/shared/contracts/stops';
import { formatsFor } from '@drumbun/shared/rules/formats';

/** As registered with Meta. {{1}} is the company, {{2}} the waybill and {{3}} the estimated time. */
export const WHATSAPP_TEMPLATES = {
  parcel_picked_up: {
    en: 'Hello! Your courier, {{1}}, has picked up parcel {{2}}. You can follow its journey at any time.',
    ro: 'Bună ziua! Curierul {{1}} a ridicat coletul {{2}}. Îi puteți urmări drumul oricând.',
  },
  pickup_on_the_way: {
    en: 'Hello! Your courier, {{1}}, is on the way to pick up parcel {{2}}. Yours is the next stop, expected around {{3}} (local time).',
    ro: 'Bună ziua! Curierul {{1}} este pe drum ca să ridice coletul {{2}}. Sunteți următoarea oprire, cu sosire estimată {{3}} (ora locală).',
  },
  delivery_on_the_way: {
    en: 'Hello! Your courier, {{1}}, is on the way to you with parcel {{2}}. Yours is the next stop, expected around {{3}} (local time).',
    ro: 'Bună ziua! Curierul {{1}} este pe drum spre dumneavoastră cu coletul {{2}}. Sunteți următoarea oprire, cu sosire estimată {{3}} (ora locală).',
  },
  courier_on_the_way: {
    en: 'Hello! Your courier, {{1}}, is on the way to you about parcel {{2}}. Yours is the next stop.',
    ro: 'Bună ziua! Curierul {{1}} este pe drum spre dumneavoastră pentru coletul {{2}}. Sunteți următoarea oprire.',
  },
  parcel_delivered: {
    en: 'Hello! Your courier, {{1}}, has delivered parcel {{2}}. Thank you for your trust.',
    ro: 'Bună ziua! Curierul {{1}} a livrat coletul {{2}}. Vă mulțumim pentru încredere.',
  },
} satisfies Record<string, Record<Language, string>>;

interface Occasion {
  event: Notification['event'];
  stop: Pick<Stop, 'kind' | 'eta' | 'timeZone'> | null;
  order: Pick<Order, 'awb' | 'trackingUrl'>;
  companyName: string;
  language: Language;
}

export function wordWhatsApp(occasion: Occasion) {
  const { order, companyName, language } = occasion;
  const [template, ...times] = templateFor(occasion);
  // WhatsApp refuses a parameter with a line break, a tab or a run of spaces.
  const parameters = [companyName, order.awb, ...times].map((value) => value.replace(/\s+/g, ' '));
  const body = WHATSAPP_TEMPLATES[template][language].replace(
    /\{\{(\d)\}\}/g,
    (_, position: string) => parameters[Number(position) - 1] ?? '',
  );
  return { template, parameters, text: `${body}\n${order.trackingUrl}` };
}

function templateFor({
  event,
  stop,
  language,
}: Occasion): [keyof typeof WHATSAPP_TEMPLATES, ...string[]] {
  if (event !== 'on_the_way') return [`parcel_${event}`];
  if (!stop?.eta) return ['courier_on_the_way'];
  const time = formatsFor(language, stop.timeZone).dateTime(stop.eta);
  return [stop.kind === 'pickup' ? 'pickup_on_the_way' : 'delivery_on_the_way', time];
}

import type { Language } from '@drumbun/shared/contracts/common';

type RouteChange = 'added' | 'removed' | 'edited' | 'cancelled' | 'reordered' | 'rescheduled';

export type RouteNews = { routeId: string } & (
  | { kind: 'assigned' | 'unassigned' }
  | { kind: 'route_changed'; change: RouteChange; awbs?: string[] }
  | { kind: 'message'; fromName: string; text: string }
  | { kind: 'failed_stop'; orderId: string; awb: string }
);

const WAYBILLS_NAMED = 3;
const PREVIEW_LENGTH = 120;

const WORDS = {
  en: {
    route: 'Route',
    assigned: 'You have a new route',
    unassigned: 'This route is no longer yours',
    route_changed: 'Your route has changed',
    failed_stop: 'A stop failed',
    failedBody: 'Open it to see why and plan another attempt.',
    added: 'Added',
    removed: 'Taken off the route',
    edited: 'New details',
    cancelled: 'Cancelled',
    reordered: 'The stops are in a new order',
    rescheduled: 'The start, the van or the end has changed',
  },
  ro: {
    route: 'Ruta',
    assigned: 'Ai o rută nouă',
    unassigned: 'Ruta nu îți mai este alocată',
    route_changed: 'Ruta ta s-a schimbat',
    failed_stop: 'Oprire nereușită',
    failedBody: 'Deschide comanda ca să vezi motivul și să o reprogramezi.',
    added: 'S-a adăugat',
    removed: 'S-a scos de pe rută',
    edited: 'Date noi',
    cancelled: 'S-a anulat',
    reordered: 'Opririle au o ordine nouă',
    rescheduled: 'S-a schimbat plecarea, mașina sau punctul final',
  },
};

export function wordPush(
  news: RouteNews,
  route: { number: number; name: string },
  language: Language,
): { title: string; body: string } {
  const words = WORDS[language];
  const routeLabel = `${words.route} ${route.number}`;
  switch (news.kind) {
    case 'message':
      return { title: `${news.fromName} · ${routeLabel}`, body: previewOf(news.text) };
    case 'failed_stop':
      return {
        title: `${words.failed_stop} · ${routeLabel}`,
        body: `${news.awb}. ${words.failedBody}`,
      };
    case 'route_changed':
      return {
        title: words.route_changed,
        body: `${routeLabel} · ${words[news.change]}${waybillList(news.awbs)}`,
      };
    default:
      return { title: words[news.kind], body: `${routeLabel} · ${route.name}` };
  }
}

function previewOf(text: string) {
  const characters = [...text];
  if (characters.length <= PREVIEW_LENGTH) return text;
  return `${characters.slice(0, PREVIEW_LENGTH).join('')}…`;
}

function waybillList(awbs: string[] = []) {
  if (awbs.length === 0) return '';
  const unnamed = awbs.length - WAYBILLS_NAMED;
  return `: ${awbs.slice(0, WAYBILLS_NAMED).join(', ')}${unnamed > 0 ? ` +${unnamed}` : ''}`;
}

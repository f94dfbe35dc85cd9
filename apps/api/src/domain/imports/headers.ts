import type { Side } from '@drumbun/shared/contracts/common';
import type { ImportField, OrderColumn, PartyColumn } from '@drumbun/shared/contracts/imports';
import { fold } from '@drumbun/shared/rules/text';

// In each list the first match wins, so the more particular come first.
const SIDES: [Side, RegExp][] = [
  [
    'sender',
    /\b(exp|exped\w*|senders?|shipper|consignor|from|de la|ridicar\w+|preluar\w+|pick ?up|collection|plecare|origin)\b/,
  ],
  [
    'recipient',
    /\b(dest|destin\w+|recipients?|receiver|consignee|primitor\w*|to|catre|pentru|livrar\w+|delivery|drop ?off)\b/,
  ],
];

const PARTY_COLUMNS: [PartyColumn, RegExp][] = [
  ['email', /\b(e ?mail|mail)\b/],
  ['phone', /\b(tel|telefon\w*|(tele)?phone|mob|mobile?|whats ?app)\b/],
  ['postcode', /\b(cod(ul)? ?postal|post(al)? ?code|zip|cp)\b/],
  ['address', /\b(adres\w+|adr|address|addr|strada|street)\b/],
  ['locality', /\b(localit\w+|loc|oras\w*|sat(ul)?|comuna|town|city|village)\b/],
  ['county', /\b(jud|judet\w*|county|regi(on|une))\b/],
  ['country', /\b(tara|country)\b/],
  ['name', /\b(nume(le)?|name)\b/],
];

const ORDER_COLUMNS: [OrderColumn, RegExp][] = [
  ['hsCode', /\b(hs|cod vamal|cod tarifar)\b/],
  ['currency', /\b(moneda|valuta|currency|ccy)\b/],
  ['payer', /\b(platitor\w*|plateste|platit de|payer|paid by|pays)\b/],
  [
    'codAmount',
    /\b(ramburs\w*|cash on delivery|de incasat|to collect)\b|^(suma )?c ?o ?d( (amount|value|ron|gbp|eur|lei))*$/,
  ],
  ['price', /\b(pret\w*|tarif|price|carriage|cost|fee)\b|^(taxa )?transport( (ron|gbp|eur|lei))?$/],
  [
    'paymentMethod',
    /^((metoda|mod\w*|tip\w*|forma) (de )?)?plat(a|ii)$|^payment( (method|type))?$|^(method|metoda)$/,
  ],
  ['weightKg', /\b(kgs?|greutate\w*|kilo\w*|weight|masa)\b/],
  ['description', /\b(continut\w*|descri\w+|marfa|bunuri|contents?|goods)$|^(continut|descri)/],
  ['value', /\b(valoare\w*|value)\b/],
  [
    'count',
    /\b(colete|pachete|buc|bucati|piese|cantitate|pieces|pcs|parcels|packages|boxes|qty|quantity|count)\b/,
  ],
  [
    'notes',
    /\b(obs|observati\w+|mentiuni|nota|notes?|comments?|comentarii|remarks|instructi\w+)\b/,
  ],
  [
    'reference',
    /\b(awb|waybill|ref|referinta|reference)\b|^((nr|numar|id) )?(comanda|order)( (no|number|id))?$/,
  ],
  ['codAmount', /^(suma|amount)( (ron|gbp|eur|lei))?$/],
];

const DATE = /\b(data|date|ziua|day)\b|^(deliver|pick ?up) by$|^eta$/;
/** What may stand beside a side in a header that means its name. */
const FILLER = /\b(client\w*|customer|contact|persoana|ship|deliver|collect)\b/g;

export const headerKey = (header: string) =>
  (fold(header.replace(/(?<=[a-z])(?=[A-Z])/g, ' ')).match(/[\p{L}\d]+/gu) ?? []).join(' ');

const firstIn = <Meaning>(list: [Meaning, RegExp][], key: string) =>
  list.find(([, words]) => words.test(key))?.[0];

export const sideNamedIn = (text: string) => firstIn(SIDES, headerKey(text));

/** A header that names no side, such as "Telefon", belongs to the side last named to its left. */
export function recognise(headers: string[]): (ImportField | null)[] {
  let lastSide: Side | undefined;
  return headers.map(headerKey).map((key) => {
    const side = firstIn(SIDES, key);
    if (DATE.test(key)) return dateField(key, side);

    const besideSide = SIDES.reduce((rest, [, words]) => rest.replace(words, ''), key)
      .replace(FILLER, '')
      .trim();
    const part = firstIn(PARTY_COLUMNS, key) ?? (side && !besideSide ? 'name' : undefined);
    if (!part) return firstIn(ORDER_COLUMNS, key) ?? null;
    lastSide = side ?? lastSide;
    return lastSide ? (`${lastSide}.${part}` as const) : null;
  });
}

function dateField(key: string, side?: Side): OrderColumn {
  if (side === 'sender') return 'pickupDate';
  return side || /\b(eta|deliver|requested|dorita|solicitata)\b/.test(key)
    ? 'deliveryDate'
    : 'date';
}

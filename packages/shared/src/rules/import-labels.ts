import type { Language, Side } from '../contracts/common.ts';
import type { ImportField, OrderColumn, PartyColumn } from '../contracts/imports.ts';

type Part = Side | PartyColumn | OrderColumn;

const WORDS: Record<Part, [en: string, ro: string]> = {
  sender: ['Sender', 'Expeditor'],
  recipient: ['Recipient', 'Destinatar'],
  name: ['name', 'nume'],
  phone: ['phone', 'telefon'],
  address: ['address', 'adresă'],
  locality: ['town', 'localitate'],
  county: ['county', 'județ'],
  postcode: ['postcode', 'cod poștal'],
  country: ['country', 'țară'],
  email: ['email', 'email'],
  count: ['Pieces', 'Colete'],
  weightKg: ['Weight (kg)', 'Greutate (kg)'],
  description: ['Contents', 'Conținut'],
  codAmount: ['Cash on delivery', 'Ramburs'],
  price: ['Carriage', 'Preț transport'],
  currency: ['Currency', 'Monedă'],
  paymentMethod: ['Payment method', 'Metodă de plată'],
  payer: ['Payer', 'Plătitor'],
  pickupDate: ['Pickup date', 'Data ridicării'],
  deliveryDate: ['Delivery date', 'Data livrării'],
  notes: ['Notes', 'Observații'],
  value: ['Declared value', 'Valoare declarată'],
  hsCode: ['HS code', 'Cod HS'],
  reference: ['Reference', 'Referință'],
  date: ['Order date', 'Data comenzii'],
};

/** A column's name on screen and in the template, which the import recognises again. */
export const importLabel = (field: ImportField, language: Language) =>
  (field.split('.') as Part[]).map((part) => WORDS[part][language === 'en' ? 0 : 1]).join(': ');

import type { Refusals } from './refusal.ts';

export const importErrors = {
  FILE_UNREADABLE: {
    status: 400,
    en: 'This is not an .xlsx workbook or UTF-8 text. In Excel, save it as “Excel Workbook” or “CSV UTF-8”, without a password.',
    ro: 'Fișierul nu este registru .xlsx sau text UTF-8. În Excel, salvează-l ca „Registru de lucru Excel” sau „CSV UTF-8”, fără parolă.',
  },
  FILE_OPEN_QUOTE: {
    status: 400,
    en: 'A quotation mark opened in row {row} is never closed.',
    ro: 'Ghilimelele deschise pe rândul {row} nu se mai închid.',
  },
  FILE_UNPACKS_TOO_LARGE: {
    status: 413,
    en: 'This workbook unpacks to more than {max} MB. Copy the orders into a new one.',
    ro: 'Registrul are peste {max} MB după dezarhivare. Copiază comenzile într-unul nou.',
  },
  FILE_TOO_MANY_CELLS: {
    status: 413,
    en: 'A file can hold at most {rows} rows of orders and {columns} columns. Split it.',
    ro: 'Un fișier poate avea cel mult {rows} de rânduri cu comenzi și {columns} de coloane. Împarte-l.',
  },
  FILE_HAS_NO_ORDERS: {
    status: 400,
    en: 'The file has no row of column names with orders under it.',
    ro: 'Fișierul nu are un rând cu numele coloanelor și comenzi sub el.',
  },
  FILE_SEVERAL_SHEETS: {
    status: 400,
    en: 'Several sheets hold orders. Choose one: {sheets}.',
    ro: 'Mai multe foi conțin comenzi. Alege una: {sheets}.',
  },
  FILE_MISSING_COLUMNS: {
    status: 400,
    en: 'No column was recognised for: {fields}.',
    ro: 'Nu s-a recunoscut nicio coloană pentru: {fields}.',
  },
  FILE_COLUMN_TWICE: {
    status: 400,
    en: 'These columns mean the same thing: {columns}. Keep one.',
    ro: 'Aceste coloane înseamnă același lucru: {columns}. Păstrează una.',
  },

  ROW_SHIFTED: {
    status: 400,
    en: 'The row has more cells than there are columns. In the file, put quotes round text that holds the separator',
    ro: 'Rândul are mai multe celule decât coloane. În fișier, pune între ghilimele textul care conține separatorul',
  },
  NUMBER_AMBIGUOUS: {
    status: 400,
    en: 'This could be thousands or decimals. Write 1500 or 1.5',
    ro: 'Pot fi mii sau zecimale. Scrie 1500 sau 1,5',
  },
  DATE_MONTH_FIRST: {
    status: 400,
    en: 'Some dates in this column put the month first. Write it as 2027-01-31',
    ro: 'Unele date din coloană încep cu luna. Scrie data ca 2027-01-31',
  },
  PHONE_ROUNDED: {
    status: 400,
    en: 'Excel has rounded this number. Type it again',
    ro: 'Excel a rotunjit acest număr. Scrie-l din nou',
  },
  COUNTRY_UNKNOWN: {
    status: 400,
    en: 'The address does not tell the country. Type it',
    ro: 'Țara nu reiese din adresă. Scrie-o',
  },
  CURRENCY_UNKNOWN: {
    status: 400,
    en: 'Say which currency: RON, GBP or EUR',
    ro: 'Precizează moneda: RON, GBP sau EUR',
  },
  CURRENCY_MIXED: {
    status: 400,
    en: 'An order has one currency, and this row names two',
    ro: 'O comandă are o singură monedă, iar rândul are două',
  },
} satisfies Refusals;

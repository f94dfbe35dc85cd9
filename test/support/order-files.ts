import ExcelJS from 'exceljs';
import { orderBody } from './orders.ts';

export const HEADERS = [
  'Expeditor',
  'Telefon expeditor',
  'Adresă expeditor',
  'Destinatar',
  'Telefon destinatar',
  'Adresă destinatar',
  'Cod poștal',
  'Kg',
  'Ramburs',
  'Monedă',
];

/** A row under `HEADERS`. Each `index` has its own phones and addresses. */
export function orderRow(index: number) {
  const { sender, recipient } = orderBody({}, index);
  return [
    sender.name,
    sender.phone,
    `Str. Morii ${index}, ${sender.locality}`,
    recipient.name,
    recipient.phone,
    `${index} Mill Lane`,
    recipient.postcode,
    1 + (index % 40),
    index % 90,
    'GBP',
  ];
}

export const csvOf = (rows: unknown[][], separator = ',') =>
  new Blob([
    rows
      .map((row) =>
        row.map((cell) => `"${String(cell ?? '').replaceAll('"', '""')}"`).join(separator),
      )
      .join('\r\n'),
  ]);

export async function workbookOf(sheets: Record<string, unknown[][]>) {
  const workbook = new ExcelJS.Workbook();
  for (const [name, rows] of Object.entries(sheets)) workbook.addWorksheet(name).addRows(rows);
  return new Blob([await workbook.xlsx.writeBuffer()]);
}

import ExcelJS from 'exceljs';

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

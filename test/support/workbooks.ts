import readWorkbook from 'read-excel-file/node';

/** Each sheet's rows, keyed by header, as a reader that shares no code with the writer sees them. */
export async function sheetsOf(bytes: Buffer) {
  const sheets = await readWorkbook(bytes);
  return Object.fromEntries(
    sheets.map(({ sheet, data: [headers = [], ...rows] }) => [
      sheet,
      rows.map((row) => Object.fromEntries(headers.map((header, index) => [header, row[index]]))),
    ]),
  );
}

import type { Writable } from 'node:stream';
import { tzOffset } from '@date-fns/tz';
import { XLSX_TYPE } from '@drumbun/shared/contracts/stats';
import { memoize } from 'es-toolkit';
import ExcelJS from 'exceljs';
import { spooledDownload } from '../../common/http/spooled-download.ts';
import type { CellKind, Column } from './table.ts';

export const MAX_SHEET_ROWS = 1_048_575;

export interface Sheet<Row = unknown> {
  title: string;
  columns: Column<Row>[];
  rows: Iterable<Row> | AsyncIterable<Row>;
}

// ExcelJS recognises a style by its identity, which is much quicker than one object a cell.
const LOOK: Record<CellKind, { width: number; style: Partial<ExcelJS.Style> }> = {
  text: { width: 24, style: { numFmt: '@' } },
  moment: { width: 17, style: { numFmt: 'yyyy-mm-dd hh:mm' } },
  day: { width: 12, style: { numFmt: 'yyyy-mm-dd' } },
  number: { width: 10, style: {} },
  money: { width: 14, style: { numFmt: '#,##0.00' } },
  percent: { width: 10, style: { numFmt: '0.0%' } },
};
const FILTER_BUTTON_WIDTH = 4;
const HALF_HOUR_MS = 1_800_000;

export const workbookFile = (name: string, sheets: Sheet[], timeZone: string) =>
  spooledDownload(`${name}.xlsx`, XLSX_TYPE, (output) => writeWorkbook(output, sheets, timeZone));

async function writeWorkbook(stream: Writable, sheets: Sheet[], timeZone: string) {
  const workbook = new ExcelJS.stream.xlsx.WorkbookWriter({ stream, useStyles: true });
  workbook.creator = workbook.lastModifiedBy = 'Drumbun';
  const wallClock = wallClockIn(timeZone);

  for (const { title, columns, rows } of sheets) {
    const sheet = workbook.addWorksheet(title, { views: [{ state: 'frozen', ySplit: 1 }] });
    sheet.columns = columns.map(({ header, kind, width = LOOK[kind].width }) => ({
      header,
      width: Math.max(width, header.length + FILTER_BUTTON_WIDTH),
    }));
    sheet.autoFilter = { from: 'A1', to: { row: 1, column: columns.length } };
    sheet.getRow(1).font = { bold: true };

    for await (const item of rows) {
      const row = sheet.addRow([]);
      columns.forEach((column, index) => {
        const value = column.value(item);
        if (value == null || value === '') return;
        const cell = row.getCell(index + 1);
        cell.value = typeof value === 'number' ? value : cellValue(column.kind, value, wallClock);
        cell.style = LOOK[column.kind].style;
      });
      row.commit();
    }
    sheet.commit();
  }
  await workbook.commit();
}

function cellValue(kind: CellKind, value: string, wallClock: (moment: number) => Date) {
  // Excel reads _x0041_ as an escape for "A", and XML forbids these two characters.
  if (kind === 'text')
    return value.replace(/_(?=x[\da-f]{4}_)/gi, '_x005F_').replace(/[\ufffe\uffff]/g, '');
  return kind === 'day' ? new Date(value) : wallClock(Date.parse(value));
}

/** A workbook's dates have no zone, so they are written as the company's clock showed them. */
function wallClockIn(timeZone: string) {
  // Asking for an offset is slow, and clocks change only on the half hour.
  const offsetAt = memoize((moment: number) => tzOffset(timeZone, new Date(moment)) * 60_000);
  return (moment: number) => new Date(moment + offsetAt(moment - (moment % HALF_HOUR_MS)));
}

import { accentOf } from '@drumbun/shared/rules/brand';
import type { Formats } from '@drumbun/shared/rules/formats';
import { StreamableFile } from '@nestjs/common';
import { render } from '../../common/templates.ts';
import type { Letterhead } from './services/documents.service.ts';
import type { Column, Table } from './table.ts';

interface Page {
  title: string;
  subtitle?: string;
  landscape?: boolean;
  /** HTML that a template has made, and so escaped. */
  body: string;
}

/** A branded A4 page that needs no network: the phone and the browser each print it as it is. */
export function printPage(letterhead: Letterhead, page: Page) {
  const accent = accentOf(letterhead.company.brandColor);
  return htmlFile(render('print/page', { ...letterhead, ...page, accent }));
}

export const htmlFile = (html: string) =>
  new StreamableFile(Buffer.from(html), { type: 'text/html; charset=utf-8' });

export const printTable = (format: Formats, { title, columns, rows }: Table<unknown>) =>
  render('print/table', {
    title,
    columns,
    rows: rows.map((row) => columns.map((column) => cellText(format, column, row))),
  });

function cellText(format: Formats, column: Column<unknown>, row: unknown): string {
  const value = column.value(row);
  if (value == null) return '–';
  switch (column.kind) {
    case 'text':
      return String(value);
    case 'moment':
      return format.fullDateTime(String(value));
    case 'day':
      return format.day(String(value));
    case 'number':
      return format.number(Number(value));
    case 'money':
      return format.amount(Number(value));
    case 'percent':
      return format.percent(Number(value));
  }
}

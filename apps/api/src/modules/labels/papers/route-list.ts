import type { ListFormat } from '@drumbun/shared/contracts/labels';
import type { Order } from '@drumbun/shared/contracts/order';
import type { RouteSummary } from '@drumbun/shared/contracts/route';
import type { Stop } from '@drumbun/shared/contracts/stops';
import { piecesOf, weightOf } from '@drumbun/shared/rules/parcels';
import { render } from '../../../common/templates.ts';
import { printPage, printTable } from '../../documents/print.ts';
import type { Letterhead } from '../../documents/services/documents.service.ts';
import { column, table, type Table } from '../../documents/table.ts';
import { workbookFile } from '../../documents/workbook.ts';
import { WORDS } from './words.ts';

export interface LadenRoute extends RouteSummary {
  stops: Stop[];
  orders: Order[];
}

export interface RouteList {
  fileName: string;
  title: string;
  landscape?: boolean;
  sections: { table: Table<unknown>; totals: string[] }[];
  notes: string[];
}

/** A workbook holds bare rows, so that another program can read it; a page adds totals and notes. */
export function routeListFile(
  letterhead: Letterhead,
  route: LadenRoute,
  { fileName, title, landscape, sections, notes }: RouteList,
  as: ListFormat,
) {
  const { company, format, language } = letterhead;
  const words = WORDS[language];
  const trip = table(
    words.trip,
    [route],
    [
      column('text', words.carrier, () => company.name),
      column('text', words.route, () => `${route.number} · ${route.name}`, 36),
      column('moment', words.departure, () => route.startedAt ?? route.startAt),
      column('text', words.van, () => route.vanPlate),
      column('text', words.driver, () => route.driverName),
    ],
  );
  if (as === 'xlsx') {
    const sheets = [...sections.map((section) => section.table), trip];
    return workbookFile(`${fileName}-${route.number}`, sheets, company.timeZone);
  }

  const body = render('print/route-list', {
    trip: printTable(format, untitled(trip)),
    sections: sections.map((section) => ({
      ...section,
      table: printTable(
        format,
        section.table.title === title ? untitled(section.table) : section.table,
      ),
    })),
    notes,
  });
  return printPage(letterhead, {
    title,
    subtitle: `${words.route} ${route.number}`,
    landscape,
    body,
  });
}

const untitled = (list: Table<unknown>) => ({ ...list, title: '' });

export function totalsOf({ format, language }: Letterhead, rows: { order: Order }[]) {
  const words = WORDS[language];
  const parcels = rows.flatMap(({ order }) => order.parcels);
  return [
    `${words.orders}: ${format.number(rows.length)}`,
    `${words.pieces}: ${format.number(piecesOf(parcels))}`,
    `${words.weight}: ${format.kg(weightOf(parcels))}`,
  ];
}

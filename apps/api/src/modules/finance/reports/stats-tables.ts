import { currency as currencies, type Currency } from '@drumbun/shared/contracts/common';
import type { Collector, MoneyTotal, Stats, Work } from '@drumbun/shared/contracts/stats';
import { column, table, type Column } from '../../documents/table.ts';
import type { Words } from './words.ts';

export const currencyColumn = (words: Words): Column<{ currency: Currency }> =>
  column('text', words.currency, (row) => row.currency, 8);

export const driverColumn = (words: Words): Column<Pick<Collector, 'driverName'>> =>
  column('text', words.driver, (row) => row.driverName ?? words.office);

const workColumns = (words: Words): Column<Work>[] => [
  column('number', words.stops, (row) => row.stops),
  column('number', 'Km', (row) => row.km),
  column('percent', words.success, (row) => row.successRate),
  column('percent', words.onTime, (row) => row.onTimeRate),
];

/** The figures of the statistics screen, as both the report and the workbook list them. */
export function statsTables(stats: Stats, words: Words) {
  const headers = { ...words, ...words.methodNames };
  const figures = (...names: Exclude<keyof MoneyTotal, 'currency'>[]) =>
    names.map((name) => column('money', headers[name], (row: MoneyTotal) => row[name]));

  return {
    summary: table(words.summary, stats.totals, [
      currencyColumn(words),
      ...figures('collected', 'cash', 'transfer', 'carriage', 'cod', 'commission', 'expenses'),
    ]),
    drivers: table(
      words.drivers,
      stats.drivers.flatMap(({ driverName, money }) =>
        money.map((row) => ({ ...row, driverName })),
      ),
      [
        driverColumn(words),
        currencyColumn(words),
        ...figures('collected', 'cash', 'transfer', 'commissionBase', 'commission', 'expenses'),
      ],
    ),
    methods: table(words.methods, stats.methods, [
      column('text', words.method, (row) => words.methodNames[row.method], 12),
      currencyColumn(words),
      column('number', words.payments, (row) => row.count),
      column('money', words.amount, (row) => row.amount),
    ]),
    activity: table(
      words.activity,
      stats.drivers.filter(({ routes }) => routes > 0),
      [
        driverColumn(words),
        column('number', words.routes, (row) => row.routes),
        ...workColumns(words),
      ],
    ),
    routes: table(words.routes, stats.routes, [
      column('number', words.route, (row) => row.number),
      column('text', words.journey, (row) => row.name, 32),
      column('moment', words.date, (row) => row.startedAt),
      driverColumn(words),
      ...workColumns(words),
      ...currencies.options.map((currency) =>
        column(
          'money',
          `${words.collected} ${currency}`,
          (row: Stats['routes'][number]) =>
            row.collected.find((sum) => sum.currency === currency)?.amount ?? 0,
        ),
      ),
    ]),
  };
}

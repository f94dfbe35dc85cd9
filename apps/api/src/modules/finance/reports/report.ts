import type { Stats } from '@drumbun/shared/contracts/stats';
import { render } from '../../../common/templates.ts';
import { printPage, printTable } from '../../documents/print.ts';
import type { Letterhead } from '../../documents/services/documents.service.ts';
import { statsTables } from './stats-tables.ts';
import { WORDS } from './words.ts';

export function printReport(letterhead: Letterhead, stats: Stats) {
  const { format, language } = letterhead;
  const words = WORDS[language];
  const { summary, drivers, methods, activity } = statsTables(stats, words);
  const tables = [
    summary,
    { ...drivers, title: words.perDriver },
    { ...methods, title: words.byMethod },
    activity,
  ].filter(({ rows }) => rows.length > 0);

  return printPage(letterhead, {
    title: words.report,
    subtitle: `${format.day(stats.from)} – ${format.day(stats.to)}`,
    body: render('print/report', {
      tables: tables.map((table) => printTable(format, table)),
      note: tables.length > 0 ? words.reportNote : words.nothing,
    }),
  });
}

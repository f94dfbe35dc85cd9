import { numberIn } from '../../../domain/places/geonames.ts';
import { formatOf, type Format, type PlaceRow } from './formats.ts';

/** A table that has shown no format by this row is a licence, a guide or a list of codes. */
const TITLE_ROWS = 20;

const bare = (cell: string) =>
  (cell.startsWith('"') && cell.endsWith('"') ? cell.slice(1, -1) : cell).trim();

/** Reads one table's rows in turn, in the format that its first rows show. */
export function tableReader() {
  let format: Format | undefined;
  let line = 0;
  let fault: string | undefined;

  return (record: string[]): PlaceRow => {
    line += 1;
    if (!format && line > TITLE_ROWS) return {};
    const cells = record.map(bare);
    format ??= formatOf(cells);
    const row = format?.(cells);

    // Above the first good row, one with figures is damaged data and not a title.
    const isData = format ? cells.some(Boolean) : cells.some((cell) => numberIn(cell));
    if (!row && isData)
      fault ??= `line ${line} is cut short or has a bad value: ${cells.join().slice(0, 80)}`;
    if (/[\0\ufffd]/.test(row?.town?.name ?? '')) fault ??= `line ${line} is not UTF-8 text`;
    if (format && fault) throw new Error(fault);
    return row ?? {};
  };
}

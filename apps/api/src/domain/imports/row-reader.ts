import type { ImportField, RowError } from '@drumbun/shared/contracts/imports';
import { AppError } from '@drumbun/shared/errors/app-error';
import { describeError, type ErrorCode, type ErrorDetails } from '@drumbun/shared/errors/catalogue';
import { numberIn, textOf, type Cell } from './cells.ts';
import type { OrderTable, SheetRow } from './order-table.ts';

const NOTHING = /^([-–—]|n\/a|null)$/i;
const MAX_CELL_LENGTH = 2000;

/** One row's cells by field, which collects what is wrong with them. */
export class RowReader {
  readonly errors: RowError[] = [];

  constructor(
    private readonly table: OrderTable,
    readonly row: SheetRow,
    private readonly fixes: Partial<Record<ImportField, string>> = {},
  ) {
    if (row.cells.slice(table.headers.length).some((cell) => textOf(cell)))
      this.refuse(null, { code: 'ROW_SHIFTED' });
  }

  header(field: ImportField | null): string | null {
    return (field && this.table.headers[this.table.fields.indexOf(field)]) ?? null;
  }

  text(field: ImportField): string {
    return this.cells(field)
      .map(textOf)
      .filter((text) => text && !NOTHING.test(text))
      .join(', ')
      .slice(0, MAX_CELL_LENGTH);
  }

  /** Undefined if the cell is empty, or if `understand` throws or finds nothing in it. */
  read<Value>(
    field: ImportField,
    understand: (text: string) => Value | undefined,
  ): Value | undefined {
    const text = this.text(field);
    try {
      return text ? (understand(text) ?? this.refuse(field, { code: 'BAD_VALUE' })) : undefined;
    } catch (error) {
      if (!(error instanceof AppError)) throw error;
      return this.refuse(field, error);
    }
  }

  number(field: ImportField, largest?: number): number | undefined {
    const [cell] = this.cells(field);
    // A formula's result carries binary noise, such as 0.30000000000000004.
    return this.read(field, (text) =>
      typeof cell === 'number' ? Number(cell.toPrecision(12)) : numberIn(text, largest),
    );
  }

  /** Keeps the first reason for each field. */
  refuse(
    field: ImportField | null,
    { code, details = {} }: { code: ErrorCode; details?: ErrorDetails },
  ): undefined {
    if (this.errors.some((error) => error.field === field || error.field === null)) return;
    const value = field ? this.text(field) : this.row.cells.join(' | ').slice(0, MAX_CELL_LENGTH);
    this.errors.push({
      row: this.row.number,
      column: this.header(field),
      field,
      value,
      code,
      details,
      message: describeError(code, 'en', details),
    });
  }

  private cells(field: ImportField): Cell[] {
    const fix = this.fixes[field];
    return fix === undefined
      ? this.row.cells.filter((_, index) => this.table.fields[index] === field)
      : [fix];
  }
}

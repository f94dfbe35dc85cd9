import { AppError } from '@drumbun/shared/errors/app-error';

/** The row that a query had to find. Another company's is as missing as one that never was. */
export function found<Row>([row]: Row[]): Row {
  if (row === undefined) throw new AppError('NOT_FOUND');
  return row;
}

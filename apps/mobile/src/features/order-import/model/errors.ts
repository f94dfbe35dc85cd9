import type { ImportPreview } from '@drumbun/shared/contracts/imports';

/** One choice answers this for every row, so it is not asked row by row. */
export const lacksCurrency = ({ code, value }: ImportPreview['errors'][number]) =>
  code === 'CURRENCY_UNKNOWN' && !value;

import { fold } from '@drumbun/shared/rules/text';

/** A new company's waybill prefix: the first three letters of its name. */
export const waybillPrefixFor = (companyName: string) =>
  fold(companyName)
    .replace(/[^a-z]/g, '')
    .slice(0, 3)
    .toUpperCase() || 'AWB';

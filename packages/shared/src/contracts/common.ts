import { z } from 'zod';
import { because } from '../errors/catalogue.ts';
import { fromMinor, toMinor } from '../rules/money.ts';
import { toE164 } from '../rules/phone.ts';

export const role = z.enum(['admin', 'dispatcher', 'driver']);
export const language = z.enum(['ro', 'en']);
export const currency = z.enum(['RON', 'GBP', 'EUR']);
export const paymentMethod = z.enum(['cash', 'transfer', 'free']);
export const side = z.enum(['sender', 'recipient']);

export const id = z.uuid().toLowerCase();
export const byId = z.object({ id });
export const nothing = z.null();

const inThisCentury = (value: string) => value.startsWith('20');
/** Taken with any offset; comes out in UTC, so that instants compare as text. */
export const instant = z.iso
  .datetime({ offset: true, abort: true })
  .overwrite((value) => new Date(value).toISOString())
  .refine(inThisCentury, because('BAD_DATE'));
export const day = z.iso.date().refine(inThisCentury, because('BAD_DATE'));
export const clockTime = z.iso.time({ precision: -1 });

/** Typed text. PostgreSQL can store neither NUL nor half of a surrogate pair. */
export const text = (max: number) =>
  z
    .string()
    .trim()
    .max(max)
    .refine((value) => !/[\0\ud800-\udfff]/u.test(value), because('BAD_TEXT'));
export const name = text(120).min(1);
export const country = z
  .string()
  .toUpperCase()
  .regex(/^[A-Z]{2}$/, because('BAD_COUNTRY'));
export const email = text(254)
  .min(1)
  .toLowerCase()
  .pipe(z.email(because('BAD_EMAIL')));

/** Taken as people type it; comes out as E.164. */
export const phone = text(40)
  .min(1)
  .check((field) => {
    const number = toE164(field.value);
    if (number) field.value = number;
    else
      field.issues.push({
        code: 'custom',
        message: because('BAD_PHONE').error,
        input: field.value,
        continue: true,
      });
  });

/** A decimal on the wire; `toMinor` turns it into the integer that every sum uses. */
export const amount = z
  .number()
  .min(0)
  .max(1_000_000)
  .refine((value) => fromMinor(toMinor(value)) === value, because('BAD_AMOUNT'));

export const point = z.object({
  lat: z.number().min(-90).max(90),
  lon: z.number().min(-180).max(180),
});
export const precision = z.enum(['pin', 'postcode', 'district', 'locality']);

/** An optional field that a form leaves as an empty string. */
export const orBlank = <T extends z.ZodType<string, string>>(schema: T) =>
  z
    .string()
    .nullish()
    .transform((value) => value?.trim() || null)
    .pipe(z.nullable<z.ZodType<string, string>>(schema));

export type Role = z.infer<typeof role>;
export type Language = z.infer<typeof language>;
export type Currency = z.infer<typeof currency>;
export type PaymentMethod = z.infer<typeof paymentMethod>;
export type Side = z.infer<typeof side>;
export type Point = z.infer<typeof point>;
export type Precision = z.infer<typeof precision>;

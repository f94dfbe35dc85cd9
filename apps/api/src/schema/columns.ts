import { sql } from 'drizzle-orm';
import { customType } from 'drizzle-orm/pg-core';

/** Set for each transaction by `Database`; null outside one, which matches no row. */
export const currentCompanyId = sql`nullif(current_setting('app.company_id', true), '')::uuid`;

/** A timestamptz read and written as ISO 8601, the one form that times take in the code. */
export const moment = customType<{ data: string; driverData: string }>({
  dataType: () => 'timestamptz',
  fromDriver: (value) => new Date(value).toISOString(),
});

/** Text in byte order: under row security only this lets a prefix search (`^@`) use an index. */
export const searchTerm = customType<{ data: string }>({ dataType: () => 'text COLLATE "C"' });

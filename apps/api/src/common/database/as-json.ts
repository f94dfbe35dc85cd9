import { Column, is, sql, SQL } from 'drizzle-orm';
import type { SelectResultFields } from 'drizzle-orm/query-builders/select.types';

type Fields = { [name: string]: Column | SQL | Fields };

/**
 * Selects many fields as one value. For wide rows by the dozen: one `JSON.parse` costs the server
 * a fraction of what the driver and Drizzle spend on each field.
 */
export function asJson<Selected extends Fields>(fields: Selected) {
  const named = Object.entries(fields).map(
    ([name, field]) => sql`${valueOf(field)} as ${sql.identifier(name)}`,
  );
  return sql<
    SelectResultFields<Selected>
  >`(select to_json(fields) from (select ${sql.join(named, sql`, `)}) as fields)`;
}

function valueOf(field: Fields[string]): SQL {
  if (is(field, SQL)) return field;
  if (!is(field, Column)) return asJson(field);
  return field.getSQLType() === 'timestamptz'
    ? sql`to_char(${field} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`
    : sql`${field}`;
}

/** Types a column of a table that is joined only where it has a match. */
export const orNull = <Field extends Column>(column: Field) =>
  valueOf(column) as SQL<Field['_']['data'] | null>;

export const unwrap = <Row>(rows: { json: Row }[]) => rows.map(({ json }) => json);

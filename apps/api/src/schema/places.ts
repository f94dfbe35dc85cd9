import { doublePrecision, integer, pgTable, primaryKey, text } from 'drizzle-orm/pg-core';
import { moment, searchTerm } from './columns.ts';
import { companyScope, ownedColumns } from './company-scope.ts';

const position = () => ({ lat: doublePrecision().notNull(), lon: doublePrecision().notNull() });

export const learnedPins = pgTable(
  'learned_pins',
  { ...ownedColumns(), door: text().notNull(), area: text().notNull(), ...position() },
  (t) => companyScope(t, t.door, t.area),
);

// The rest is public data that the operator imported, shared by every company.

export const postcodes = pgTable(
  'postcodes',
  { country: searchTerm().notNull(), code: searchTerm().notNull(), ...position() },
  (t) => [primaryKey({ columns: [t.code, t.country] })],
);

export const localities = pgTable(
  'localities',
  {
    country: text().notNull(),
    name: text().notNull(),
    keys: text().array().notNull(),
    county: text(),
    population: integer().notNull(),
    ...position(),
  },
  (t) => [primaryKey({ columns: [t.country, t.name, t.lat, t.lon] })],
);

export const placeImports = pgTable('place_imports', {
  country: text().primaryKey(),
  postcodes: integer().notNull(),
  localities: integer().notNull(),
  importedAt: moment().notNull(),
});

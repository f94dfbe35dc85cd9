import { eq, sql } from 'drizzle-orm';
import type { NodePgDatabase } from 'drizzle-orm/node-postgres';
import { localities, placeImports, postcodes } from '../../../schema/places.ts';
import type { PlaceRow, Postcode } from './formats.ts';

type Transaction = Pick<NodePgDatabase, 'execute'>;

/** Adds places to those already imported, in one transaction: servers see all of them or none. */
export function storePlaces(
  db: NodePgDatabase,
  batches: AsyncIterable<PlaceRow[]>,
  importedAt: string,
) {
  return db.transaction(async (tx) => {
    await tx.execute(sql`create temporary table incoming (like ${postcodes}) on commit drop`);
    const countries = new Set<string>();
    for await (const batch of batches) {
      for (const { postcode, town } of batch)
        countries.add(postcode?.country ?? town?.country ?? '');
      await stage(tx, batch);
    }
    // GeoNames repeats a code for each village that shares it.
    await tx.execute(sql`
      insert into ${postcodes} as known (country, code, lat, lon)
      select country, code, round(avg(lat) * 1e6) / 1e6, round(avg(lon) * 1e6) / 1e6
      from incoming group by code, country order by code, country
      on conflict (code, country) do update set lat = excluded.lat, lon = excluded.lon
      where (known.lat, known.lon) <> (excluded.lat, excluded.lon)`);

    for (const country of countries) {
      const counts = {
        postcodes: await tx.$count(postcodes, eq(postcodes.country, country)),
        localities: await tx.$count(localities, eq(localities.country, country)),
        importedAt,
      };
      await tx
        .insert(placeImports)
        .values({ country, ...counts })
        .onConflictDoUpdate({ target: placeImports.country, set: counts });
    }
    return tx.select().from(placeImports).orderBy(placeImports.country);
  });
}

async function stage(tx: Transaction, batch: PlaceRow[]) {
  const codes = batch.flatMap(({ postcode }) => postcode ?? []);
  const column = (name: keyof Postcode) => sql.param(codes.map((postcode) => postcode[name]));
  await tx.execute(sql`
    insert into incoming (country, code, lat, lon)
    select * from unnest(
      ${column('country')}::text[], ${column('code')}::text[],
      ${column('lat')}::float8[], ${column('lon')}::float8[])`);

  const towns = JSON.stringify(batch.flatMap(({ town }) => town ?? []));
  await tx.execute(sql`
    insert into ${localities}
    select * from json_populate_recordset(null::${localities}, ${towns}) on conflict do nothing`);
}

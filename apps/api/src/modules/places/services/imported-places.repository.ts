import { Injectable } from '@nestjs/common';
import { desc, eq, sql } from 'drizzle-orm';
import { Database } from '../../../common/database/database.ts';
import { localities, placeImports, postcodes } from '../../../schema/places.ts';

@Injectable()
export class ImportedPlacesRepository {
  constructor(private readonly db: Database) {}

  imports() {
    return this.db.tx.select().from(placeImports).orderBy(placeImports.country);
  }

  /** These codes, in whichever countries have them. */
  postcodes(codes: string[]) {
    return this.db.tx
      .select()
      .from(postcodes)
      .where(sql`${postcodes.code} = any(${sql.param(codes)})`);
  }

  localitiesOf(country: string) {
    return this.db.tx
      .select()
      .from(localities)
      .where(eq(localities.country, country))
      .orderBy(desc(localities.population), localities.lat, localities.lon);
  }
}

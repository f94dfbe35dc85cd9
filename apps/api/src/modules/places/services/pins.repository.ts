import { Injectable } from '@nestjs/common';
import { sql } from 'drizzle-orm';
import { Database } from '../../../common/database/database.ts';
import type { Pin, PinKey } from '../../../domain/places/pin.policy.ts';
import { learnedPins } from '../../../schema/places.ts';

const atDoors = (keys: PinKey[]) =>
  sql`${learnedPins.door} = any(${sql.param(keys.map(({ door }) => door))})`;

@Injectable()
export class PinsRepository {
  constructor(private readonly db: Database) {}

  at(keys: PinKey[]): Promise<Pin[]> {
    return this.db.tx.select().from(learnedPins).where(atDoors(keys));
  }

  async save(pin: Pin) {
    const { companyId, door, area } = learnedPins;
    await this.db.tx
      .insert(learnedPins)
      .values(pin)
      .onConflictDoUpdate({ target: [companyId, door, area], set: pin });
  }

  async remove(keys: PinKey[]) {
    await this.db.tx.delete(learnedPins).where(atDoors(keys));
  }
}

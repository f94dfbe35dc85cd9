import type { ContactPreferences } from '@drumbun/shared/contracts/orders';
import { Injectable } from '@nestjs/common';
import { eq, sql } from 'drizzle-orm';
import { sortBy } from 'es-toolkit';
import { insertMany } from '../../../common/database/bulk.ts';
import { Database } from '../../../common/database/database.ts';
import { prepared, type Given } from '../../../common/database/prepared.ts';
import { contacts } from '../../../schema/orders.ts';

const contactsByPhone = prepared((tx, { phones }: Given<{ phones: readonly string[] }>) =>
  tx
    .select()
    .from(contacts)
    .where(sql`${contacts.phone} = any(${phones})`),
);

@Injectable()
export class ContactsRepository {
  constructor(private readonly db: Database) {}

  async byPhone(phones: readonly string[]): Promise<Map<string, ContactPreferences>> {
    const rows = await contactsByPhone(this.db.tx, { phones });
    return new Map(rows.map(({ companyId, phone, ...preferences }) => [phone, preferences]));
  }

  /** Sorted, so that two transactions cannot each wait for the other. */
  async save(byPhone: Map<string, ContactPreferences>) {
    const rows = [...byPhone].map(([phone, preferences]) => ({ phone, ...preferences }));
    await insertMany(
      this.db.tx,
      contacts,
      sortBy(rows, ['phone']),
      sql`on conflict (company_id, phone)
        do update set language = excluded.language, whatsapp_updates = excluded.whatsapp_updates`,
    );
  }

  async update(phone: string, changes: Partial<ContactPreferences>) {
    await this.db.tx.update(contacts).set(changes).where(eq(contacts.phone, phone));
  }
}

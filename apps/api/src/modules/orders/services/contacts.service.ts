import type { Side } from '@drumbun/shared/contracts/common';
import type { Order } from '@drumbun/shared/contracts/order';
import type { ContactPreferences } from '@drumbun/shared/contracts/orders';
import { Injectable } from '@nestjs/common';
import { isEqual } from 'es-toolkit';
import { CompanyService } from '../../company/services/company.service.ts';
import { ContactsRepository } from './contacts.repository.ts';

/** How each phone number wants to be written to, across all its orders. */
@Injectable()
export class ContactsService {
  constructor(
    private readonly repository: ContactsRepository,
    private readonly company: CompanyService,
  ) {}

  preferencesOf(phones: readonly string[]): Promise<Map<string, ContactPreferences>> {
    return this.repository.byPhone(phones);
  }

  async ofOrder({ sender, recipient }: Order): Promise<Record<Side, ContactPreferences>> {
    const known = await this.preferencesOf([sender.phone, recipient.phone]);
    return {
      sender: known.get(sender.phone) ?? (await this.defaults()),
      recipient: known.get(recipient.phone) ?? (await this.defaults()),
    };
  }

  /** Does nothing for a number that the company does not know. */
  setWhatsAppUpdates(phone: string, whatsappUpdates: boolean) {
    return this.repository.update(phone, { whatsappUpdates });
  }

  async defaults(): Promise<ContactPreferences> {
    return { language: (await this.company.get()).language, whatsappUpdates: true };
  }

  /** Only what an order states changes a contact, so a new order never undoes an opt-out. */
  async remember(parties: ({ phone: string } & Partial<ContactPreferences>)[]) {
    if (parties.length === 0) return;
    const known = await this.repository.byPhone(parties.map(({ phone }) => phone));
    const changed = new Map<string, ContactPreferences>();
    let defaults: ContactPreferences | undefined;

    for (const party of parties) {
      const stored = changed.get(party.phone) ?? known.get(party.phone);
      const before = stored ?? (defaults ??= await this.defaults());
      const { language = before.language, whatsappUpdates = before.whatsappUpdates } = party;
      const wanted = { language, whatsappUpdates };
      if (!isEqual(stored, wanted)) changed.set(party.phone, wanted);
    }
    await this.repository.save(changed);
  }
}

import type { Notification } from '@drumbun/shared/contracts/notifications';
import type { Order } from '@drumbun/shared/contracts/order';
import { whatsAppLink } from '@drumbun/shared/rules/links';
import { Injectable } from '@nestjs/common';
import { brandedEmail } from '../../../common/email.ts';
import { MessageSender, type OutgoingMessage } from '../../../common/message-sender.ts';
import { isStillTrue } from '../../../domain/messaging/audience.policy.ts';
import { deliveryLetter } from '../../../domain/messaging/delivery-letter.ts';
import { wordWhatsApp } from '../../../domain/messaging/whatsapp-templates.ts';
import { CompanyService } from '../../company/services/company.service.ts';
import { ContactsService } from '../../orders/services/contacts.service.ts';
import { OrdersService } from '../../orders/services/orders.service.ts';
import type { LogEntry } from './notifications.repository.ts';
import { OptOutsRepository } from './opt-outs.repository.ts';
import { referenceTo } from './try-reference.ts';

type SkipReason = NonNullable<Notification['reason']>;

/** Words a logged message for its customer, from the order as it now stands. */
@Injectable()
export class ComposerService {
  constructor(
    private readonly company: CompanyService,
    private readonly orders: OrdersService,
    private readonly contacts: ContactsService,
    private readonly optOuts: OptOutsRepository,
    private readonly sender: MessageSender,
  ) {}

  /** The message to send, or the reason why none may be. */
  async compose(entry: LogEntry): Promise<OutgoingMessage | SkipReason> {
    const { channel, event, side, stop } = entry;
    const order = await this.orders.get(entry.orderId);
    const { company, readerOf } = await this.readersOf(order);
    const { language, whatsappUpdates, wording } = readerOf(entry);
    const { phone, email } = order[side];

    if (!isStillTrue(event, order, stop)) return 'outdated';
    if (!this.sender.isSetUp(channel)) return 'not_set_up';
    if (!company.confirmed) return 'unconfirmed_company';

    if (channel === 'email') {
      if (!email) return 'outdated';
      const deliveredAt = stop?.departedAt ?? entry.createdAt;
      const letter = deliveryLetter({ order, side, deliveredAt, company, language });
      return brandedEmail(email, company, letter);
    }
    if (!whatsappUpdates || (await this.optOuts.hasStopped(phone))) return 'opted_out';
    const { trackingToken } = order;
    return {
      ...wording,
      channel,
      to: phone,
      language,
      trackingToken,
      reference: referenceTo(entry),
    };
  }

  /** Makes the links by which a dispatcher sends this order's messages from their own WhatsApp. */
  async manualLinksFor(order: Order) {
    const { readerOf } = await this.readersOf(order);
    return (entry: LogEntry) => whatsAppLink(order[entry.side].phone, readerOf(entry).wording.text);
  }

  private async readersOf(order: Order) {
    const [company, known] = await Promise.all([
      this.company.get(),
      this.contacts.preferencesOf([order.sender.phone, order.recipient.phone]),
    ]);
    const readerOf = ({ side, event, stop }: LogEntry) => {
      const { language = company.language, whatsappUpdates = true } =
        known.get(order[side].phone) ?? {};
      const wording = wordWhatsApp({ event, stop, order, companyName: company.name, language });
      return { language, whatsappUpdates, wording };
    };
    return { company, readerOf };
  }
}

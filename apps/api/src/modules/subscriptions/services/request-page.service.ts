import { Injectable } from '@nestjs/common';
import { DRUMBUN_LETTERHEAD } from '../../../common/email.ts';
import type { Caller } from '../../../common/http/caller.ts';
import { render } from '../../../common/templates.ts';
import { PAYMENT_REQUEST_WORDS } from '../../../domain/accounts/payment-request-words.ts';
import { printPage } from '../../documents/print.ts';
import { DocumentsService } from '../../documents/services/documents.service.ts';
import { PlansRepository } from './plans.repository.ts';
import { SubscriptionsService } from './subscriptions.service.ts';

@Injectable()
export class RequestPageService {
  constructor(
    private readonly subscriptions: SubscriptionsService,
    private readonly plans: PlansRepository,
    private readonly documents: DocumentsService,
  ) {}

  async print(caller: Caller, id: string) {
    const { reference, amount, currency, planName, months, billing, createdAt, paidAt } =
      await this.subscriptions.getRequest(id);
    const terms = await this.plans.terms();
    const letterhead = await this.documents.letterheadFor(caller);
    const { format, language } = letterhead;
    const words = PAYMENT_REQUEST_WORDS[language];

    const facts = [
      [words.payee, terms?.payee],
      ['IBAN', terms?.iban],
      [words.reference, reference],
      [words.plan, planName],
      [words.months, months],
      [words.payer, [billing.legalName, billing.taxId, billing.address].join(', ')],
      [words.issued, format.date(createdAt)],
      [words.paid, paidAt && format.date(paidAt)],
    ].filter(([, value]) => value);
    const body = render('print/receipt', {
      sum: format.money(amount, currency),
      facts,
      signatures: [],
      note: words.note,
    });
    // The operator issues it, so it does not carry the payer's branding.
    const company = { ...letterhead.company, ...DRUMBUN_LETTERHEAD, phone: null };
    return printPage(
      { ...letterhead, company, logo: null },
      { title: words.title, subtitle: reference, body },
    );
  }
}

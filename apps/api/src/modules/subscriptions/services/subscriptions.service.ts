import { randomInt, randomUUID } from 'node:crypto';
import type {
  NewPaymentRequest,
  PaymentRequest,
  Subscription,
} from '@drumbun/shared/contracts/subscription';
import { fromMinor } from '@drumbun/shared/rules/money';
import { Injectable } from '@nestjs/common';
import { Changes } from '../../../common/changes.ts';
import { Clock } from '../../../common/clock.ts';
import { DirectoryRepository } from '../../../common/database/directory.repository.ts';
import {
  PaymentRequestsRepository,
  type PaymentRequestRow,
} from './payment-requests.repository.ts';
import { PlansRepository } from './plans.repository.ts';
import { StandingService } from './standing.service.ts';

// Digits only, since people retype it into a bank's form.
const newReference = () => `DB${randomInt(1e9, 1e10)}`;

const onWire = ({
  companyId,
  maxDrivers,
  amountMinor,
  ...request
}: PaymentRequestRow): PaymentRequest => ({ ...request, amount: fromMinor(amountMinor) });

@Injectable()
export class SubscriptionsService {
  constructor(
    private readonly standing: StandingService,
    private readonly plans: PlansRepository,
    private readonly requests: PaymentRequestsRepository,
    private readonly directory: DirectoryRepository,
    private readonly changes: Changes,
    private readonly clock: Clock,
  ) {}

  async get(): Promise<Subscription> {
    const plans = await this.plans.list();
    const terms = await this.plans.terms();
    return {
      standing: await this.standing.get(),
      activeDrivers: await this.standing.activeDrivers(),
      plans: plans.map(({ monthlyMinor, createdAt, ...plan }) => ({
        ...plan,
        monthlyPrice: fromMinor(monthlyMinor),
      })),
      requests: (await this.requests.list()).map(onWire),
      payTo: terms && { payee: terms.payee, iban: terms.iban },
    };
  }

  async getRequest(id: string): Promise<PaymentRequest> {
    return onWire(await this.requests.get(id));
  }

  async request({
    id = randomUUID(),
    planName,
    months,
    billing,
  }: NewPaymentRequest): Promise<PaymentRequest> {
    const { maxDrivers, monthlyMinor, currency } = await this.plans.get(planName);
    await this.standing.assertDriversFit({ maxDrivers });

    let reference = newReference();
    while (!(await this.directory.claim('bank_reference', [reference]))) reference = newReference();
    await this.requests.insertOnce({
      id,
      reference,
      planName,
      maxDrivers,
      months,
      billing,
      currency,
      amountMinor: monthlyMinor * months,
      createdAt: this.clock.nowIso(),
    });
    return this.getRequest(id);
  }

  async markPaid(reference: string): Promise<PaymentRequest> {
    await this.changes.announce(['company']);
    return onWire(await this.requests.markPaid(reference, this.clock.nowIso()));
  }
}

import type { Standing } from '@drumbun/shared/contracts/subscription';
import { AppError } from '@drumbun/shared/errors/app-error';
import { drives } from '@drumbun/shared/rules/people';
import { Injectable } from '@nestjs/common';
import { Clock } from '../../../common/clock.ts';
import { standingOf } from '../../../domain/accounts/standing.calculator.ts';
import { CompanyService } from '../../company/services/company.service.ts';
import { UsersService } from '../../users/services/users.service.ts';
import { PaymentRequestsRepository } from './payment-requests.repository.ts';
import { PlansRepository } from './plans.repository.ts';

/** What a company's subscription lets it do. */
@Injectable()
export class StandingService {
  constructor(
    private readonly plans: PlansRepository,
    private readonly requests: PaymentRequestsRepository,
    private readonly company: CompanyService,
    private readonly users: UsersService,
    private readonly clock: Clock,
  ) {}

  async get(): Promise<Standing> {
    const [plansSince] = (await this.plans.list()).map((plan) => plan.createdAt).sort();
    if (!plansSince) return { state: 'unlimited', until: null, planName: null, maxDrivers: null };

    const account = {
      plansSince,
      signedUpAt: (await this.company.get()).createdAt,
      trialDays: (await this.plans.terms())?.trialDays ?? 0,
      purchases: (await this.requests.list()).flatMap(({ paidAt, ...request }) =>
        paidAt ? [{ ...request, paidAt }] : [],
      ),
    };
    return standingOf(account, this.clock.now());
  }

  async activeDrivers(): Promise<number> {
    return (await this.users.list()).filter(drives).length;
  }

  async assertMayAddOrders() {
    if ((await this.get()).state === 'lapsed') throw new AppError('SUBSCRIPTION_LAPSED');
  }

  async assertDriversFit({ maxDrivers }: Pick<Standing, 'maxDrivers'>) {
    if (maxDrivers !== null && (await this.activeDrivers()) > maxDrivers)
      throw new AppError('PLAN_TOO_SMALL', { max: maxDrivers });
  }
}

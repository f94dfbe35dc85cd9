import { amount, currency, name, type Currency } from '@drumbun/shared/contracts/common';
import { fromMinor, toMinor } from '@drumbun/shared/rules/money';
import { Command } from 'commander';
import { z } from 'zod';
import { Clock } from '../common/clock.ts';
import { PlansRepository } from '../modules/subscriptions/services/plans.repository.ts';
import { StandingService } from '../modules/subscriptions/services/standing.service.ts';
import { SubscriptionsService } from '../modules/subscriptions/services/subscriptions.service.ts';
import { parsedBy } from './parsed-by.ts';
import { say } from './say.ts';
import { withCompanyOf, withServer } from './with-server.ts';

const wholeNumber = parsedBy(z.coerce.number().int().min(0).max(10_000));

const billingTerms = new Command('billing-terms')
  .description('say who is paid for subscriptions, and how long the trial is')
  .requiredOption('--payee <name>', 'the account holder', parsedBy(name))
  .requiredOption('--iban <iban>', 'the account', parsedBy(name))
  .option('--trial-days <days>', 'free days for a new company', wholeNumber, 30)
  .action((terms: { payee: string; iban: string; trialDays: number }) =>
    withServer((app) => app.get(PlansRepository).saveTerms(terms)),
  );

const setPlan = new Command('set-plan')
  .description('add or change a subscription plan')
  .argument('<name>', 'as companies see it', parsedBy(name))
  .requiredOption('--drivers <count>', 'the most active drivers it allows', wholeNumber)
  .requiredOption(
    '--price <amount>',
    'for one month',
    parsedBy(z.coerce.number().pipe(amount.max(100_000))),
  )
  .option('--currency <code>', currency.options.join(', '), parsedBy(currency), 'RON')
  .action((planName: string, options: { drivers: number; price: number; currency: Currency }) =>
    withServer(async (app) => {
      const plans = app.get(PlansRepository);
      if (!(await plans.terms()))
        throw new Error('Run billing-terms first, so that companies know whom to pay');
      await plans.save({
        name: planName,
        maxDrivers: options.drivers,
        monthlyMinor: toMinor(options.price),
        currency: options.currency,
        createdAt: app.get(Clock).nowIso(),
      });
    }),
  );

const removePlan = new Command('remove-plan')
  .description('stop offering a plan; with none left, nothing is limited')
  .argument('<name>')
  .action((planName: string) => withServer((app) => app.get(PlansRepository).remove(planName)));

const listPlans = new Command('plans').description('list the subscription plans').action(() =>
  withServer(async (app) => {
    for (const plan of await app.get(PlansRepository).list())
      say(
        `${plan.name}\t${plan.maxDrivers} drivers\t${fromMinor(plan.monthlyMinor)} ${plan.currency} a month`,
      );
  }),
);

const markPaid = new Command('mark-paid')
  .description('mark a payment request as paid')
  .argument('<reference>', 'from the bank statement', (typed) => typed.toUpperCase())
  .action((reference: string) =>
    withCompanyOf('bank_reference', reference, async (app) => {
      const request = await app.get(SubscriptionsService).markPaid(reference);
      const { until } = await app.get(StandingService).get();
      say(
        `${request.amount} ${request.currency} marked as paid; the subscription runs until ${until?.slice(0, 10) ?? 'further notice'}`,
      );
    }),
  );

export const billingCommands = [billingTerms, setPlan, removePlan, listPlans, markPaid];

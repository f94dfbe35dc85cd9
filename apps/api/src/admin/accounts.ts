import { email } from '@drumbun/shared/contracts/common';
import { Command } from 'commander';
import { Database } from '../common/database/database.ts';
import { DirectoryRepository } from '../common/database/directory.repository.ts';
import { AccountMailsService } from '../modules/account-mails/services/account-mails.service.ts';
import { LinksService } from '../modules/account/services/links.service.ts';
import { CompanyService } from '../modules/company/services/company.service.ts';
import { StandingService } from '../modules/subscriptions/services/standing.service.ts';
import { UsersService } from '../modules/users/services/users.service.ts';
import { parsedBy } from './parsed-by.ts';
import { say } from './say.ts';
import { withCompanyOf, withServer } from './with-server.ts';

const companies = new Command('companies')
  .description('list companies, with their admins and subscriptions')
  .action(() =>
    withServer(async (app) => {
      for (const companyId of await app.get(DirectoryRepository).everyCompany()) {
        await app.get(Database).transactionFor(companyId, async () => {
          const { name, confirmed } = await app.get(CompanyService).get();
          const admins = (await app.get(UsersService).list()).filter(
            ({ role, active }) => active && role === 'admin',
          );
          const { state, until } = await app.get(StandingService).get();
          const facts = [
            name,
            admins.map((admin) => admin.email).join(', '),
            confirmed ? 'confirmed' : 'unconfirmed',
            state,
            until?.slice(0, 10) ?? '',
          ];
          // A company's name must not steer the operator's terminal.
          say(facts.map((fact) => fact.replace(/\p{Cc}/gu, ' ')).join('\t'));
        });
      }
    }),
  );

const confirmCompany = new Command('confirm-company')
  .description('confirm a company without its email link')
  .argument('<email>', 'of anyone in the company', parsedBy(email))
  .action((address: string) =>
    withCompanyOf('email', address, async (app) => {
      const { id, name } = await app.get(CompanyService).get();
      await app.get(LinksService).confirm(id);
      say(`${JSON.stringify(name)} is confirmed`);
    }),
  );

const passwordLink = new Command('password-link')
  .description('print a link with which someone who is locked out chooses a password')
  .argument('<email>', 'their email', parsedBy(email))
  .action((address: string) =>
    withCompanyOf('email', address, async (app) => {
      const user = await app.get(UsersService).getByEmail(address);
      say(String(await app.get(AccountMailsService).linkFor('reset', user)));
    }),
  );

const cancelDeletion = new Command('cancel-deletion')
  .description('keep a company that asked to be deleted, without its email link')
  .argument('<email>', 'of anyone in the company', parsedBy(email))
  .action((address: string) =>
    withCompanyOf('email', address, (app) =>
      app.get(CompanyService).update({ deletionRequestedAt: null }),
    ),
  );

export const accountCommands = [companies, confirmCompany, cancelDeletion, passwordLink];

import { Database } from '@drumbun/api/common/database/database';
import { DirectoryRepository } from '@drumbun/api/common/database/directory.repository';
import { LinksService } from '@drumbun/api/modules/account/services/links.service';
import { CompanyErasureRepository } from '@drumbun/api/modules/privacy/services/company-erasure.repository';
import { messagesApi } from '@drumbun/shared/contracts/messages';
import { ordersApi } from '@drumbun/shared/contracts/orders';
import { routesApi } from '@drumbun/shared/contracts/routes';
import { usersApi } from '@drumbun/shared/contracts/users';
import { dayIn, momentAt } from '@drumbun/shared/rules/calendar';
import type { INestApplication } from '@nestjs/common';
import { subDays } from 'date-fns/subDays';
import { subHours } from 'date-fns/subHours';
import { MovableClock } from '../stand-ins/movable-clock.ts';
import { foundCompany, type DemoCompany } from './found-company.ts';
import { LOGINS, UNFINISHED_EMAIL } from './logins.ts';
import { Office } from './office.ts';

const ZONE = 'Europe/Bucharest';

/** Makes the demo company with a month of history, unless it is already there. */
export async function seedOnce(app: INestApplication, url: string, clock: MovableClock) {
  if (await app.get(DirectoryRepository).companyOf('email', LOGINS.admin.email)) return;
  console.log('Making the demo company…');
  await eraseInterruptedAttempt(app);

  const now = clock.now();
  const aheadMs = +now - Date.now();
  const goBack = (days: number, time: string) =>
    clock.set(momentAt(ZONE, dayIn(ZONE, subDays(now, days)), time));

  goBack(35, '09:00');
  const company = await foundCompany(url, (id) => app.get(LinksService).confirm(id));
  const office = new Office(company.dispatcher, clock);
  const { vasile, mihai, costel, ionut, suceava, luton } = company;
  const roundTrip = { depot: suceava, end: suceava };

  // Each week: collect in the villages, cross to England, come home loaded, and two local rounds.
  for (const daysAgo of [32, 25, 18, 11]) {
    const longHaul = daysAgo % 2 ? costel : mihai;
    goBack(daysAgo, '08:00');
    const outbound = await office.takeOrders('outbound', 12);
    await office.runRoute(
      vasile,
      outbound,
      { depot: suceava, toDepotId: suceava.id },
      { kind: 'fuel', amount: 250, currency: 'RON' },
    );
    goBack(daysAgo - 1, '06:00');
    await office.runRoute(
      longHaul,
      outbound,
      { depot: suceava, end: luton, crew: 2 },
      { kind: 'ferry', amount: 95, currency: 'GBP' },
    );
    goBack(daysAgo - 5, '09:00');
    await office.runRoute(longHaul, await office.takeOrders('homebound', 6), {
      depot: luton,
      end: suceava,
      crew: 2,
    });
    goBack(daysAgo - 2, '08:30');
    await office.runRoute(ionut, await office.takeOrders('local', 5), roundTrip);
    goBack(daysAgo - 6, '08:30');
    await office.runRoute(vasile, await office.takeOrders('local', 5), roundTrip);
  }

  goBack(1, '08:00');
  await leaveYesterdayOpen(company, office);
  await sendVansOut(company, office, (hours) => clock.set(subHours(now, hours)), +now);
  clock.set(Date.now() + aheadMs);
  await company.admin.call(usersApi.update, {
    params: company.admin.user,
    body: { email: LOGINS.admin.email },
  });
}

async function eraseInterruptedAttempt(app: INestApplication) {
  const companyId = await app.get(DirectoryRepository).companyOf('email', UNFINISHED_EMAIL);
  if (companyId)
    await app
      .get(Database)
      .transactionFor(companyId, () => app.get(CompanyErasureRepository).eraseCompany());
}

/** A route that nobody closed, with a failed delivery that is now to go back. */
async function leaveYesterdayOpen({ dispatcher, ionut, suceava }: DemoCompany, office: Office) {
  const [failing = '', ...others] = await office.takeOrders('local', 5);
  await office.drive(
    ionut,
    await office.assign(ionut, [failing, ...others], { depot: suceava, end: suceava }),
    { failing },
  );
  await dispatcher.call(ordersApi.return, {
    params: { id: failing },
    body: { note: 'Destinatarul a plecat din țară.' },
  });
}

async function sendVansOut(
  company: DemoCompany,
  office: Office,
  goBackHours: (hours: number) => void,
  until: number,
) {
  const { dispatcher, vasile, mihai, costel, ionut, suceava, luton, partner } = company;

  goBackHours(16);
  const westward = await office.assign(mihai, await office.takeOrders('outbound', 9), {
    depot: suceava,
    end: luton,
    crew: 2,
  });
  await dispatcher.call(routesApi.setPartner, {
    params: westward,
    body: { partnerId: partner.id, stopIds: westward.stops.slice(-2).map(({ id }) => id) },
  });
  await office.drive(mihai, westward, { until });
  await dispatcher.call(messagesApi.send, {
    params: westward,
    body: { text: 'Ultimele două colete le preia Midland Parcels.' },
  });
  await mihai.driver.call(messagesApi.send, {
    params: westward,
    body: { text: 'Am înțeles, le pun deoparte.' },
  });

  goBackHours(26);
  await office.drive(
    costel,
    await office.assign(costel, await office.takeOrders('homebound', 7), {
      depot: luton,
      end: suceava,
      crew: 2,
    }),
    { until },
  );

  goBackHours(2);
  await office.drive(
    ionut,
    await office.assign(ionut, await office.takeOrders('local', 7), {
      depot: suceava,
      end: suceava,
    }),
    { until },
  );

  goBackHours(0.6);
  const [cancelled = ''] = await office.takeOrders('outbound', 11);
  await dispatcher.call(ordersApi.cancel, { params: { id: cancelled } });
  await office.takeUnknownAddress();
  await office.assign(vasile, await office.takeOrders('local', 5), {
    depot: suceava,
    end: suceava,
  });
}

import { authApi } from '@drumbun/shared/contracts/auth';
import { cashApi } from '@drumbun/shared/contracts/cash';
import { companyApi } from '@drumbun/shared/contracts/company';
import { fixesApi } from '@drumbun/shared/contracts/fixes';
import { depotsApi } from '@drumbun/shared/contracts/fleet';
import { messagesApi } from '@drumbun/shared/contracts/messages';
import { homeTab, ordersApi } from '@drumbun/shared/contracts/orders';
import { routesApi } from '@drumbun/shared/contracts/routes';
import { tariffsApi } from '@drumbun/shared/contracts/tariffs';
import { AppError } from '@drumbun/shared/errors/app-error';
import { withQueue } from '../../src/features/driver/model/workedRoute';
import type { ApiClient } from '../../src/services/api/ApiClient';
import { QUEUED_CALLS } from '../../src/services/queue/kinds';
import { DEPOT } from './routes';

const person = (id, role) => ({ id, role, name: id, email: `${id}@example.com`, language: 'en' });
export const VASILE = person('vasile', 'driver');
export const DANA = person('dana', 'dispatcher');

/** The server's calls, answered from memory. It shows how screens react, not that calls are right. */
export class MemoryApi implements ApiClient {
  readonly url = 'https://drumbun.test';
  isOnline = true;
  user = VASILE;
  /** The error code to refuse a kind of call with. */
  refusals = {};
  accepted = [];
  bags = [];
  private onUser;

  constructor(public routes = []) {}

  bodiesOf(wanted) {
    return this.accepted.filter(({ kind }) => kind === wanted).map(({ request }) => request.body);
  }

  async call(contract, request) {
    if (!this.isOnline) throw new AppError('UNREACHABLE');
    const writes = Object.entries({ ...QUEUED_CALLS, fixes: fixesApi.record });
    const [kind] = writes.find(([, each]) => each === contract) ?? [];
    if (!kind) return this.read(contract);
    if (this.refusals[kind]) throw new AppError(this.refusals[kind]);
    contract.body.parse(request.body);
    this.accepted.push({ id: this.accepted.length, kind, request, by: this.user.id });
    return null;
  }

  download = this.call;
  watchChanges = () => () => undefined;

  async signIn({ email }) {
    this.onUser((this.user = [VASILE, DANA].find((each) => each.email === email)));
  }

  async signOut() {
    this.onUser((this.user = null));
  }

  watchUser(onUser) {
    (this.onUser = onUser)(this.user);
    return () => undefined;
  }

  private read(contract) {
    const counts = Object.fromEntries(homeTab.options.map((tab) => [tab, 0]));
    const answer = new Map([
      [authApi.me, this.user],
      [companyApi.get, { name: 'Bucovina Express', timeZone: 'Europe/Bucharest', confirmed: true }],
      [depotsApi.list, [DEPOT]],
      [tariffsApi.list, []],
      [ordersApi.list, { items: [], counts, nextCursor: null }],
      [routesApi.mine, this.routes.map((route) => withQueue(route, this.accepted))],
      [cashApi.bags, this.bags],
      [cashApi.ofRoute, { held: [], handovers: [], expenses: [] }],
      [messagesApi.threads, []],
      [messagesApi.list, []],
    ]).get(contract);
    if (!answer) throw new AppError('NOT_FOUND');
    return JSON.parse(JSON.stringify(answer));
  }
}

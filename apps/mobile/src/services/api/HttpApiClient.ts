import { authApi, type Credentials, type Session } from '@drumbun/shared/contracts/auth';
import type { Contract, ResponseOf, Topic } from '@drumbun/shared/contracts/endpoint';
import type { User } from '@drumbun/shared/contracts/users';
import { AppError } from '@drumbun/shared/errors/app-error';
import type { ApiClient, ApiRequest } from './ApiClient';
import { openChangeStream } from './changeStream';
import type { TokenStore } from './TokenStore';
import { exchange, type HttpRequest } from './transport';

const isUnauthenticated = (error: unknown) =>
  error instanceof AppError && error.code === 'UNAUTHENTICATED';

export class HttpApiClient implements ApiClient {
  private session: Session | null = null;
  private refreshing?: Promise<void>;
  private readonly restored: Promise<unknown>;
  private readonly listeners = new Set<(user: User | null) => void>();

  constructor(
    readonly url: string,
    private readonly tokens: TokenStore,
  ) {
    this.restored = tokens.load().then(
      (session) => (this.session = session),
      () => null,
    );
  }

  call<C extends Contract>(contract: C, request: ApiRequest<C>) {
    return this.send<ResponseOf<C>>(contract, request);
  }

  download<C extends Contract>(contract: C, request: ApiRequest<C>) {
    return this.send<Uint8Array<ArrayBuffer>>(contract, request);
  }

  watchChanges(onChange: (topics: readonly Topic[]) => void) {
    const freshToken = async () => {
      await this.call(authApi.me, {});
      return this.session?.accessToken ?? '';
    };
    return openChangeStream(this.url, freshToken, onChange);
  }

  async signIn(credentials: Credentials) {
    await this.adopt(
      await this.call(authApi.login, {
        body: { ...credentials, useCookie: this.tokens.useCookie },
      }),
    );
  }

  async signOut() {
    const body = this.heldToken();
    await this.adopt(null);
    // Signing out works offline too; the session then expires by itself.
    await this.call(authApi.logout, { body }).catch(() => undefined);
  }

  watchUser(onUser: (user: User | null) => void) {
    this.listeners.add(onUser);
    void this.restored.then(() => onUser(this.session?.user ?? null));
    return () => void this.listeners.delete(onUser);
  }

  private async send<Data>(contract: Contract, request: HttpRequest): Promise<Data> {
    await this.restored;
    if (contract.access === 'public') return exchange(this.url, contract, request);

    const used = this.session;
    if (!used) throw new AppError('UNAUTHENTICATED');
    try {
      if (used.accessToken) return await exchange(this.url, contract, request, used.accessToken);
    } catch (error) {
      if (!isUnauthenticated(error)) throw error;
    }

    if (this.session === used) await (this.refreshing ??= this.refresh(used));
    // A call is only ever made as the user who began it.
    if (this.session?.user.id !== used.user.id) throw new AppError('UNAUTHENTICATED');
    return exchange(this.url, contract, request, this.session.accessToken);
  }

  /** Only the server's own refusal signs anyone out; a network error is thrown on. */
  private async refresh(expired: Session) {
    try {
      const next = await this.call(authApi.refresh, { body: this.heldToken() }).catch(
        (error: unknown) => (isUnauthenticated(error) ? null : Promise.reject(error)),
      );
      if (this.session === expired) await this.adopt(next);
    } finally {
      this.refreshing = undefined;
    }
  }

  private heldToken() {
    return { refreshToken: this.session?.refreshToken, useCookie: this.tokens.useCookie };
  }

  private async adopt(session: Session | null) {
    this.session = session;
    for (const listener of this.listeners) listener(session?.user ?? null);
    await this.tokens.save(session);
  }
}

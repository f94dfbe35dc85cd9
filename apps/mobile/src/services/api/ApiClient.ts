import type { Credentials } from '@drumbun/shared/contracts/auth';
import type { Contract, RequestOf, ResponseOf, Topic } from '@drumbun/shared/contracts/endpoint';
import type { User } from '@drumbun/shared/contracts/users';

/** A file as the platform's FormData takes it: a Blob in a browser, an address on a phone. */
export type Upload = Blob | { uri: string; name: string; type: string };

export type ApiRequest<C extends Contract> = RequestOf<C> & { file?: Upload; signal?: AbortSignal };

/** Calls fail with an `AppError`. Its code is `UNREACHABLE` unless our own server answered. */
export interface ApiClient {
  readonly url: string;
  call<C extends Contract>(contract: C, request: ApiRequest<C>): Promise<ResponseOf<C>>;
  /** The bytes of a `raw` answer. */
  download<C extends Contract>(
    contract: C,
    request: ApiRequest<C>,
  ): Promise<Uint8Array<ArrayBuffer>>;
  /** Reports what changes on the server until the returned function is called. */
  watchChanges(onChange: (topics: readonly Topic[]) => void): () => void;

  signIn(credentials: Credentials): Promise<void>;
  signOut(): Promise<void>;
  /** Reports who is signed in: first from storage, with no network, then at each change. */
  watchUser(onUser: (user: User | null) => void): () => void;
}

import {
  TOPICS,
  type Contract,
  type RequestOf,
  type ResponseOf,
} from '@drumbun/shared/contracts/endpoint';
import { AppError } from '@drumbun/shared/errors/app-error';
import { createApi, skipToken, type BaseQueryFn } from '@reduxjs/toolkit/query/react';
import { useCallback, useMemo } from 'react';
import { useDispatch } from 'react-redux';
import type { ApiRequest } from '../services/api/ApiClient';
import { useServices, type Services } from '../services/Services';

export type Failure = Pick<AppError, 'code' | 'details'>;

interface Read {
  key: string;
  request: { query?: object };
}
interface Page {
  items: unknown[];
  nextCursor: string | null;
}

// The store holds plain data only, so a read names its contract by key.
const contracts = new Map<string, Contract>();

function readOf(contract: Contract, request: object): Read {
  const key = `${contract.method} ${contract.path}`;
  contracts.set(key, contract);
  return { key, request };
}

const baseQuery: BaseQueryFn<Read, unknown, Failure> = async ({ key, request }, { extra }) => {
  try {
    return {
      data: await (extra as Services).api.call(
        contracts.get(key) as Contract,
        request as ApiRequest<Contract>,
      ),
    };
  } catch (error) {
    if (!(error instanceof AppError)) throw error;
    const { code, details } = error;
    // A link that was cut short names nothing, as an unknown one does.
    const isBadLink = (details.fields as { path: string }[] | undefined)?.[0]?.path === 'id';
    return { error: { code: isBadLink ? 'NOT_FOUND' : code, details } };
  }
};

const providesTags = (_data: unknown, _error: unknown, { key }: Read) =>
  contracts.get(key)?.reads ?? [];

export const queries = createApi({
  baseQuery,
  tagTypes: TOPICS,
  endpoints: (build) => ({
    read: build.query<unknown, Read>({ query: (read) => read, providesTags }),
    pages: build.infiniteQuery<Page, Read, string | null>({
      infiniteQueryOptions: { initialPageParam: null, getNextPageParam: (page) => page.nextCursor },
      query: ({ queryArg: { key, request }, pageParam }) => ({
        key,
        request: { ...request, query: { ...request.query, cursor: pageParam } },
      }),
      providesTags,
    }),
  }),
});

export interface Query<Data> {
  /** The answer to this very request; it stays while a refresh runs or fails. */
  data: Data | undefined;
  error: Failure | undefined;
  refetch(): unknown;
}

/** Reads from the server and stays fresh as the contract's topics change. `null` asks nothing. */
export function useRead<C extends Contract>(contract: C, request: RequestOf<C> | null) {
  const { currentData, data, error, refetch, isFetching } = queries.useReadQuery(
    request ? readOf(contract, request) : skipToken,
  );
  return {
    data: currentData as ResponseOf<C> | undefined,
    /** The last answer to any request, for lists that should not blink while the user types. */
    latest: data as ResponseOf<C> | undefined,
    error: error as Failure | undefined,
    isFetching,
    refetch,
  };
}

/** `useRead` for `{items, nextCursor}` answers: `data.items` grows with each `loadMore`. */
export function useReadPages<C extends Contract>(contract: C, request: RequestOf<C> | null) {
  const { currentData, data, error, refetch, fetchNextPage, hasNextPage, isFetching } =
    queries.usePagesInfiniteQuery(request ? readOf(contract, request) : skipToken);
  const latest = useMemo(
    () => data && { ...data.pages[0], items: data.pages.flatMap((page) => page.items) },
    [data],
  ) as ResponseOf<C> | undefined;
  return {
    data: currentData && latest,
    latest,
    error: error as Failure | undefined,
    refetch,
    hasMore: hasNextPage,
    loadMore: () => void (hasNextPage && !isFetching && fetchNextPage()),
  };
}

/** Calls the server, then refreshes every read of what the contract changes. */
export function useSend() {
  const { api } = useServices();
  const dispatch = useDispatch();
  return useCallback(
    <C extends Contract>(contract: C, request: ApiRequest<C>) =>
      // After a refusal too: it often means that the screen was out of date.
      api
        .call(contract, request)
        .finally(() => dispatch(queries.util.invalidateTags([...(contract.changes ?? [])]))),
    [api, dispatch],
  );
}

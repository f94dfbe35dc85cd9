import type { RouteStatus, RouteSummary } from '@drumbun/shared/contracts/route';
import { routesApi } from '@drumbun/shared/contracts/routes';
import { useEffect } from 'react';
import { useReadPages, type Query } from '../../../store/queries';

function useAllRoutes(status: RouteStatus) {
  const routes = useReadPages(routesApi.list, { query: { status } });
  useEffect(() => {
    if (!routes.error) routes.loadMore();
  });
  return routes;
}

/** Every route that can still take orders. */
export function useOpenRoutes(): Query<RouteSummary[]> {
  const lists = [useAllRoutes('active'), useAllRoutes('assigned'), useAllRoutes('draft')];
  return {
    data: lists.every(({ data }) => data)
      ? lists.flatMap(({ data }) => data?.items ?? [])
      : undefined,
    error: lists.find(({ error }) => error)?.error,
    refetch: () => lists.forEach(({ refetch }) => void refetch()),
  };
}

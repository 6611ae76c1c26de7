import { QueryClient } from '@tanstack/react-query';

import type { Database } from './Database';

declare module '@tanstack/react-query' {
  interface Register {
    /** The tables that a query reads. A transaction that changes one of them refetches the query. */
    queryMeta: { tables: readonly string[] };
  }
}

export function createQueryClient(database: Database): QueryClient {
  const queryClient = new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', retry: false, staleTime: Infinity },
      mutations: { networkMode: 'always' },
    },
  });
  database.addChangeListener((changedTables) => {
    void queryClient.invalidateQueries({
      predicate: ({ meta }) => changedTables.some((table) => meta?.tables.includes(table)),
    });
  });
  return queryClient;
}

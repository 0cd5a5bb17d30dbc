import { QueryClient } from '@tanstack/react-query';
import { ApiError } from '@/shared/contract/api-error';

const mayPass = (error: Error) => error instanceof ApiError && error.status >= 500;

export const queryClient = new QueryClient({
  defaultOptions: {
    // A call made offline fails at once and offers a retry, where the default would leave it waiting unseen.
    queries: {
      networkMode: 'always',
      refetchOnReconnect: true,
      staleTime: 5000,
      retry: (failures, error) => failures < 1 && mayPass(error),
    },
    mutations: { networkMode: 'always' },
  },
});

/** After any write, whatever is on screen is read again, and the rest when it next shows. */
export async function refreshAll() {
  // The library lets a first read that is under way finish, though its answer may be from before the write.
  const firstReads = queryClient
    .getQueryCache()
    .findAll({ fetchStatus: 'fetching', predicate: ({ state }) => state.data === undefined });
  await queryClient.invalidateQueries();
  void queryClient.invalidateQueries({ predicate: (query) => firstReads.includes(query) });
}

/** A refusal of this kind means that the records are not as the screen shows them. */
export function refreshIfBehind(error: unknown) {
  if (error instanceof ApiError && [404, 409].includes(error.status)) void refreshAll();
}

import { useMutation, useQuery } from '@tanstack/react-query';

import { useAccount } from '../context/AccountContext';

/** Builds the options of a query that reads SQLite and reloads when one of `topics` changes. */
export const buildLocalQueryOptions = (account, { key, topics, load, ...options }) => ({
  queryKey: ['local', ...key],
  queryFn: (context) => load(account, context),
  meta: { topics },
  staleTime: Infinity,
  retry: false,
  ...options,
});

/** Runs `load(account)`. `topics` lists the record types and local value keys that it reads. */
export const useLocalQuery = (options) => useQuery(buildLocalQueryOptions(useAccount(), options));

/** Runs `write(writer, variables, account)` in one transaction with its outbox rows. */
export function useLocalMutation(write) {
  const account = useAccount();
  return useMutation({
    mutationFn: (variables) => account.store.write((writer) => write(writer, variables, account)),
  });
}

export const useLocalValue = (key) =>
  useLocalQuery({ key: ['value', key], topics: [key], load: ({ store }) => store.getValue(key) });

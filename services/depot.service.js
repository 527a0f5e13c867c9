import { keepPreviousData, useMutation, useQuery } from '@tanstack/react-query';
import isEqual from 'lodash/isEqual';

import { useLocalValue } from './localQuery';
import { CACHED_DEPOT_KEY, useSettings } from './profile.service';
import { useAccount } from '../context/AccountContext';

/** @typedef {import('../api/schema').components['schemas']['DepotDetails']} Depot */

export const DEPOT_QUERY_KEY = ['depot'];
const DEPOT_STALE_TIME_MS = 60_000;

/**
 * Returns the query of the user's {@link Depot}. `data` is the last fetched copy while offline, and
 * null for a user who is in no depot.
 */
export function useDepot() {
  const { api, store } = useAccount();
  const depotId = useSettings().profile.depot_id;
  const cachedDepot = useLocalValue(CACHED_DEPOT_KEY).data;
  const query = useQuery({
    queryKey: [...DEPOT_QUERY_KEY, depotId],
    async queryFn() {
      if (!depotId) return null;
      const { data: depot } = await api.get('/profile/depot');
      if (!isEqual(depot, await store.getValue(CACHED_DEPOT_KEY))) {
        await store.setValue(CACHED_DEPOT_KEY, depot);
      }
      return depot;
    },
    staleTime: DEPOT_STALE_TIME_MS,
  });
  const isCacheUsable = query.data === undefined && cachedDepot?.id === depotId;
  return isCacheUsable ? { ...query, data: cachedDepot } : query;
}

const searchDepots = async (api, search, signal) =>
  (await api.get('/depots', { params: { search }, signal })).data;

export function useDepotSearch(search) {
  const { api } = useAccount();
  return useQuery({
    queryKey: ['/depots', search],
    queryFn: ({ signal }) => searchDepots(api, search, signal),
    placeholderData: keepPreviousData,
  });
}

const getDepotIdentity = ({ name, suburb, state }) => `${name}/${suburb}/${state}`.toLowerCase();

/** Resolves with the depot of that name, suburb and state, which it creates if there is none. */
export function useCreateDepot() {
  const { api } = useAccount();
  return useMutation({
    async mutationFn(fields) {
      const matches = await searchDepots(api, `${fields.name} ${fields.suburb} ${fields.state}`);
      const existing = matches.find(
        (match) => getDepotIdentity(match) === getDepotIdentity(fields),
      );
      return existing ?? (await api.post('/depots', fields)).data;
    },
  });
}

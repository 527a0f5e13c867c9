import { useMutation, useQueryClient } from '@tanstack/react-query';

import { DEPOT_QUERY_KEY } from './depot.service';
import { useServerPages } from './pagedQuery';
import { useRefreshOptions, useServerQuery } from './serverQuery';
import { useAccount } from '../context/AccountContext';

/** @typedef {import('../api/schema').components['schemas']} Schemas */

const useAdminPages = (path, params) =>
  useServerPages(`/admin/${path}`, params, useRefreshOptions());

const useAdminQuery = (path) => useServerQuery(`/admin/${path}`, useRefreshOptions());

/** `params` is `{ date, search, filter }`. `data` lists {@link Schemas['AdminCheck']}. */
export const useAdminChecks = (params) => useAdminPages('checks', params);

/** `data` is a {@link Schemas['CheckDaySummary']}. */
export const useCheckDaySummary = (date) => useAdminQuery(`check-days/${date}`);

/** `data` is a {@link Schemas['AdminCheckDetail']}. */
export const useAdminCheck = (checkId) => useAdminQuery(`checks/${checkId}`);

/** `params` is `{ is_resolved, search }`. `data` lists {@link Schemas['FaultGroup']}. */
export const useFaultGroups = (params) => useAdminPages('faults', params);

export const useFaultChecks = (faultId) => useAdminPages(`faults/${faultId}/checks`);

/** `params` is `{ search, type }`. `data` lists {@link Schemas['AdminIncident']}. */
export const useAdminIncidents = (params) => useAdminPages('incidents', params);

export const useAdminIncident = (incidentId) => useAdminQuery(`incidents/${incidentId}`);

/** `data` lists {@link Schemas['DepotMember']} by name. */
export const useMembers = (search) => useAdminPages('members', { search });

/** `data` lists {@link Schemas['RemovedMember']}. */
export const useRemovedMembers = () => useAdminPages('removals');

const isAdminQuery = ({ queryKey: [path] }) => String(path).startsWith('/admin/');

/** `send(api, variables)` makes the request. A refusal also reloads what is shown. */
function useAdminMutation(send) {
  const { api } = useAccount();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (variables) => send(api, variables),
    onSettled() {
      queryClient.invalidateQueries({ predicate: isAdminQuery });
      queryClient.invalidateQueries({ queryKey: DEPOT_QUERY_KEY });
    },
  });
}

/** Takes `{ faultId, status, admin_note }`. */
export const useUpdateFault = () =>
  useAdminMutation((api, { faultId, ...change }) => api.put(`/admin/faults/${faultId}`, change));

/** Takes a {@link Schemas['DepotLocation']}. */
export const useSetDepotLocation = () =>
  useAdminMutation((api, location) => api.put('/admin/depot/location', location));

export const useRemoveMember = () =>
  useAdminMutation((api, userId) => api.delete(`/admin/members/${userId}`));

export const useAllowRejoin = () =>
  useAdminMutation((api, userId) => api.delete(`/admin/removals/${userId}`));

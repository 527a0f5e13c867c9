import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useDepot } from './depot.service';
import { useServerPages } from './pagedQuery';
import { useSettings } from './profile.service';
import { useRefreshOptions, useServerQuery } from './serverQuery';
import { storeShiftsAround, uploadShiftsAround } from './swapShifts.service';
import { useIsOnline } from './sync.service';
import { useAccount } from '../context/AccountContext';
import { listSwapDates } from '../domain/swapStatus';

const SUMMARY_PATH = '/swaps/summary';
// The record types whose changes can generate a shift that the server does not have.
const ROSTER_TOPICS = ['roster_pattern', 'leave_entry'];

const getSwapPath = (swapId) => `/swaps/${swapId}`;
const isSwapQuery = ({ queryKey: [path] }) => String(path).startsWith('/swaps');

/** `listName` is `offers` or `mine`, or for an admin `pending` or `history`. */
export const useSwapList = (listName, params) =>
  useServerPages(`/swaps/${listName}`, params, useRefreshOptions());

export const useSwap = (swapId) => useServerQuery(getSwapPath(swapId), useRefreshOptions());

/** `data` is `{ swap_count, dates, given_shift_ids }` of the driver's undecided swaps. */
export const useSwapSummary = () => useServerQuery(SUMMARY_PATH, useRefreshOptions());

/** Returns whether a swap can be started. The server decides while the depot is unknown. */
export function useCanStartSwap() {
  const { data: depot } = useDepot();
  return useIsOnline() && (depot === undefined || Boolean(depot?.has_admin));
}

/** `send(account, variables)` resolves with the response. A refusal also reloads what is shown. */
function useSwapMutation(send) {
  const account = useAccount();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: async (variables) => (await send(account, variables)).data,
    onSuccess(swap) {
      queryClient.setQueryData([getSwapPath(swap.id)], swap);
      // An admin can approve a swap that moves one of their own shifts.
      if (swap.status === 'approved' && swap.viewer_role) account.sync.synchronize();
    },
    onSettled() {
      queryClient.invalidateQueries({ predicate: isSwapQuery });
    },
  });
}

export const useOfferShift = () =>
  useSwapMutation(async (account, shift) => {
    await uploadShiftsAround(account, [shift.date]);
    return account.api.post('/swaps', { shift_id: shift.id });
  });

/** Takes the shift of `swap`, or with `returnShift` proposes a trade. */
export const useAcceptOffer = () =>
  useSwapMutation(async (account, { swap, returnShift }) => {
    await uploadShiftsAround(account, listSwapDates({ ...swap, return_shift: returnShift }));
    return account.api.post(`${getSwapPath(swap.id)}/accept`, { return_shift_id: returnShift?.id });
  });

/** `action` is one of `listSwapActions(swap)`. Only `decline` has a `body`, with its `reason`. */
export const useChangeSwap = () =>
  useSwapMutation(async (account, { swap, action, body }) => {
    if (action === 'agree') await uploadShiftsAround(account, listSwapDates(swap));
    return account.api.post(`${getSwapPath(swap.id)}/${action}`, body);
  });

/** Keeps the server's copy of the roster complete around the driver's undecided swaps. */
export function useSwapShiftUpload() {
  const account = useAccount();
  const { profile } = useSettings();
  const dates = useServerQuery(SUMMARY_PATH, { enabled: profile.is_driver }).data?.dates;

  useEffect(() => {
    if (!dates?.length) return undefined;
    // A failed write is repeated on the next roster change or launch.
    const storeShifts = () => storeShiftsAround(account, dates).catch(() => {});
    storeShifts();
    const unsubscribe = account.store.subscribe((topics) => {
      if (ROSTER_TOPICS.some((topic) => topics.has(topic))) storeShifts();
    });
    return unsubscribe;
  }, [account, dates]);
}

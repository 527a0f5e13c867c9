import { useQuery } from '@tanstack/react-query';
import isEqual from 'lodash/isEqual';

import { useLocalMutation, useLocalQuery } from './localQuery';
import { memoizeUntilChange } from './storeCache';
import bundledHolidays from '../constants/public-holidays.json';
import { useAccount } from '../context/AccountContext';
import { buildHolidayCalendar, mergeHolidayLists } from '../domain/holidays';
import { deriveRecordId } from '../domain/recordIds';

const SERVER_LIST_KEY = 'server_holidays';
const REFRESH_TIME_KEY = 'holidays_refreshed_at';
const REFRESH_INTERVAL_MS = 24 * 60 * 60 * 1000;

export const HOLIDAY_TOPICS = ['holiday_override', SERVER_LIST_KEY];

const loadListedHolidays = async (store) =>
  mergeHolidayLists(bundledHolidays, (await store.getValue(SERVER_LIST_KEY)) ?? []);

const loadHolidayCalendar = memoizeUntilChange(HOLIDAY_TOPICS, async (store) =>
  buildHolidayCalendar(await loadListedHolidays(store), await store.list('holiday_override')),
);

/** Resolves with `getHolidays(state, date)`, which lists `{ date, start_time, name }`. */
export const loadHolidayLookup = async ({ store }) =>
  (await loadHolidayCalendar(store)).getHolidays;

/** `data` is the result of `buildHolidayCalendar`. */
export const useHolidayCalendar = () =>
  useLocalQuery({
    key: ['holidays'],
    topics: HOLIDAY_TOPICS,
    load: ({ store }) => loadHolidayCalendar(store),
  });

/** Downloads the server's list. An unchanged list is not stored, so no screen reloads for it. */
export async function refreshHolidays({ api, store }) {
  const { items } = (await api.get('/holidays')).data;
  if (!isEqual(mergeHolidayLists(bundledHolidays, items), await loadListedHolidays(store))) {
    await store.setValue(SERVER_LIST_KEY, items);
  }
  await store.setValue(REFRESH_TIME_KEY, Date.now());
}

export async function refreshStaleHolidays(account) {
  const refreshTime = (await account.store.getValue(REFRESH_TIME_KEY)) ?? 0;
  const isStale = Math.abs(Date.now() - refreshTime) >= REFRESH_INTERVAL_MS;
  if (isStale) await refreshHolidays(account);
  return isStale;
}

/** Refreshes the list at most daily, on launch, focus or reconnection. A failure keeps the list. */
export function useHolidayRefresh() {
  const account = useAccount();
  useQuery({
    queryKey: ['/holidays'],
    queryFn: () => refreshStaleHolidays(account),
    notifyOnChangeProps: [],
  });
}

const getOverrideId = (userId, { state, date }) =>
  deriveRecordId(userId, 'holiday_override', state, date);

/** Adds `holiday` for this driver or, with `is_removed`, stops pricing a listed one. */
export const saveHolidayOverride = (writer, holiday, { userId }) =>
  writer.upsert('holiday_override', {
    id: getOverrideId(userId, holiday),
    state: holiday.state,
    date: holiday.date,
    start_time: holiday.start_time,
    name: holiday.name,
    is_removed: Boolean(holiday.is_removed),
  });

export const useSaveHolidayOverride = () => useLocalMutation(saveHolidayOverride);

/** Returns the date of the given holiday to what the list says. */
export const useDeleteHolidayOverride = () =>
  useLocalMutation((writer, holiday, { userId }) =>
    writer.remove('holiday_override', getOverrideId(userId, holiday)),
  );

import { useLocalMutation, useLocalQuery } from './localQuery';
import { getDatePart } from '../domain/calendar';
import { findRateTable } from '../domain/rates';
import { deriveRecordId } from '../domain/recordIds';
import { TIME_ZONE_BY_STATE, instantToWallClock } from '../domain/timeZone';

/** The local value that holds the depot as it was last fetched. */
export const CACHED_DEPOT_KEY = 'depot';
export const SETTINGS_TOPICS = ['profile', 'preferences', 'rate_table', CACHED_DEPOT_KEY];

const DEFAULT_PREFERENCES = {
  time_zone: null,
  reminder_minutes: 60,
  minimum_rest_minutes: 600,
  pay_period_days: 7,
  // Any Monday, so that periods match the calendar week.
  pay_period_start: '2024-01-01',
};

const getPreferencesId = (userId) => deriveRecordId(userId, 'preferences');

/** Loads what most screens need. `rateTable` is today's, and is null for a non-driver. */
export async function loadSettings({ store, userId }) {
  const profile = await store.get('profile', userId);
  const rateTables = await store.list('rate_table');
  const preferences =
    (await store.get('preferences', getPreferencesId(userId))) ?? DEFAULT_PREFERENCES;
  const today = getDatePart(instantToWallClock(Date.now(), TIME_ZONE_BY_STATE.NSW));
  const rateTable = findRateTable(rateTables, today) ?? null;
  const state = rateTable?.holiday_state ?? (await store.getValue(CACHED_DEPOT_KEY))?.state;
  const timeZone = preferences.time_zone ?? TIME_ZONE_BY_STATE[state ?? 'NSW'];
  return { profile, preferences, rateTables, rateTable, timeZone };
}

export const useSettingsQuery = () =>
  useLocalQuery({ key: ['settings'], topics: SETTINGS_TOPICS, load: loadSettings });

/** Returns the loaded settings. Every screen renders below the gate that waits for them. */
export const useSettings = () => useSettingsQuery().data;

export const useUpdateProfile = () =>
  useLocalMutation((writer, changes, { userId }) => writer.update('profile', userId, changes));

export async function updatePreferences(writer, changes, { userId }) {
  const id = getPreferencesId(userId);
  await writer.create('preferences', { ...DEFAULT_PREFERENCES, id });
  await writer.update('preferences', id, changes);
}

export const useUpdatePreferences = () => useLocalMutation(updatePreferences);

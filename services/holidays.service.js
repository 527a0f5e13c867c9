export const HOLIDAY_TOPICS = [];

/** Resolves with `getHolidays(state, date)`, which lists `{ date, start_time, name }`. */
export const loadHolidayLookup = async () => () => [];

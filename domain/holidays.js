// Combines the bundled holiday list, the server's list and the driver's own changes.
import keyBy from 'lodash/keyBy';
import sortBy from 'lodash/sortBy';

/** @typedef {import('../api/schema').components['schemas']['Holiday']} Holiday */

export const ALL_DAY_START_TIME = '00:00';

const getKey = ({ state, date }) => `${state}/${date}`;
export const getYear = (date) => Number(date.slice(0, 4));

/** The server's list replaces the bundled one for each year that it covers. */
export function mergeHolidayLists(bundledHolidays, serverHolidays) {
  const serverYears = new Set(serverHolidays.map(({ date }) => getYear(date)));
  return [
    ...bundledHolidays.filter(({ date }) => !serverYears.has(getYear(date))),
    ...serverHolidays,
  ];
}

/**
 * `is_custom` marks a day that the driver added, and `is_removed` a listed day that they removed.
 * @param {Holiday[]} listedHolidays
 */
export function buildHolidayCalendar(listedHolidays, overrides) {
  const holidaysByKey = keyBy(listedHolidays, getKey);
  for (const override of overrides) {
    const listedHoliday = holidaysByKey[getKey(override)];
    if (!override.is_removed) {
      holidaysByKey[getKey(override)] = { ...override, is_custom: true };
    } else if (listedHoliday) {
      holidaysByKey[getKey(override)] = { ...listedHoliday, is_removed: true };
    }
  }
  const years = listedHolidays.map(({ date }) => getYear(date));

  return {
    coverage: { firstYear: Math.min(...years), lastYear: Math.max(...years) },

    /** Lists the holidays that are priced on `date`. */
    getHolidays(state, date) {
      const holiday = holidaysByKey[getKey({ state, date })];
      return holiday && !holiday.is_removed ? [holiday] : [];
    },

    /** Lists the holidays of `year` by date, removed ones included. */
    listYear: (state, year) =>
      sortBy(
        Object.values(holidaysByKey).filter(
          (holiday) => holiday.state === state && getYear(holiday.date) === year,
        ),
        'date',
      ),
  };
}

export const isDateCovered = ({ firstYear, lastYear }, date) =>
  firstYear <= getYear(date) && getYear(date) <= lastYear;

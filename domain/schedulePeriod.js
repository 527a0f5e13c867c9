import { addDays, addMonths, getMonthRange, getWeekRange } from './calendar';
import { formatDateRange, formatMonth } from './format';
import { getNeighbourRange } from './restLimits';

/**
 * The periods that the roster shows. `getLoadRange` adds the days that the view needs: a week's
 * neighbours for rest warnings, and the rest of a month's first and last weeks.
 */
export const PERIOD_UNITS = {
  week: {
    getRange: getWeekRange,
    getLoadRange: getNeighbourRange,
    step: (date, direction) => addDays(date, 7 * direction),
    formatTitle: formatDateRange,
  },
  month: {
    getRange: getMonthRange,
    getLoadRange: ({ from, to }) => ({ from: getWeekRange(from).from, to: getWeekRange(to).to }),
    step: addMonths,
    formatTitle: ({ from }) => formatMonth(from),
  },
};

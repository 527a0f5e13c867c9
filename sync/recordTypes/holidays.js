import { formatDateWithYear } from '../../domain/format';

export const HOLIDAY_RECORD_TYPES = {
  holiday_override: {
    describe: (override) => `${override.name}, ${formatDateWithYear(override.date)}`,
    getRoute: () => ['Holidays'],
    getSortKey: (override) => override.date,
    fieldGroups: [['name', 'start_time', 'is_removed']],
  },
};

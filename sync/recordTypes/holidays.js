export const HOLIDAY_RECORD_TYPES = {};

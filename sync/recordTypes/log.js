export const LOG_RECORD_TYPES = {};

export const ROSTER_IMPORT_ROUTES = {};

export const PAY_ROUTES = {};

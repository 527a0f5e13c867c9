export const SWAP_ROUTES = {};

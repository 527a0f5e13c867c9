export const useSignOut = () => () => {};

/** Returns the unread count of each tab, by route name. */
export const useTabBadges = () => ({});

export async function presentMissedNotifications() {}

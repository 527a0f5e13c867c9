// Steps of the admin console.
import { openMenuItem, openTab } from './actions';

export const DEPOT_LOCATION = { lat: -33.8154, lng: 151.0011, radius_m: 300 };

export const setDepotLocation = (admin) => admin.api.put('/admin/depot/location', DEPOT_LOCATION);

/** Opens the console of an admin who also drives, at the tab `tabName`. */
export async function openConsole(page, tabName) {
  await openMenuItem(page, 'Admin console');
  await openTab(page, tabName);
}

import { ADMIN_ROUTES } from '../admin/routes';
import { CHAT_ROUTES } from '../chat/routes';
import { EXPORT_ROUTES } from '../exports/routes';
import { LOG_ROUTES } from '../log/routes';
import { NOTIFICATION_ROUTES } from '../notifications/routes';
import { PAY_ROUTES } from '../pay/routes';
import { ROSTER_ROUTES } from '../roster/routes';
import { ROSTER_IMPORT_ROUTES } from '../rosterImport/routes';
import { SETTINGS_ROUTES } from '../settings/routes';
import { SWAP_ROUTES } from '../swaps/routes';
import { UPLOAD_ROUTES } from '../uploads/routes';

/** The screens that open above the tabs, by route name. */
export const STACK_ROUTES = {
  ...ADMIN_ROUTES,
  ...CHAT_ROUTES,
  ...EXPORT_ROUTES,
  ...LOG_ROUTES,
  ...NOTIFICATION_ROUTES,
  ...PAY_ROUTES,
  ...ROSTER_ROUTES,
  ...ROSTER_IMPORT_ROUTES,
  ...SETTINGS_ROUTES,
  ...SWAP_ROUTES,
  ...UPLOAD_ROUTES,
};

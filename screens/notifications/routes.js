import { ReminderSettingsScreen } from './ReminderSettingsScreen';

export const NOTIFICATION_ROUTES = { ReminderSettings: ReminderSettingsScreen };

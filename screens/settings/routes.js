import { ChangeDepotScreen } from './ChangeDepotScreen';
import { ChangePinScreen } from './ChangePinScreen';
import { DeleteAccountScreen } from './DeleteAccountScreen';
import { DevicesScreen } from './DevicesScreen';
import { EditProfileScreen } from './EditProfileScreen';
import { PrivacyScreen } from './PrivacyScreen';
import { SettingsScreen } from './SettingsScreen';
import { TimeZoneScreen } from './TimeZoneScreen';

export const SETTINGS_ROUTES = {
  Settings: SettingsScreen,
  EditProfile: EditProfileScreen,
  ChangeDepot: ChangeDepotScreen,
  TimeZone: TimeZoneScreen,
  ChangePin: ChangePinScreen,
  Devices: DevicesScreen,
  Privacy: PrivacyScreen,
  DeleteAccount: DeleteAccountScreen,
};

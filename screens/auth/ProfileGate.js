import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { AdminAccessScreen } from './AdminAccessScreen';
import { NoDepotSheet } from './NoDepotSheet';
import { ProfileSetupScreen } from './ProfileSetupScreen';
import { useSettings } from '../../services/profile.service';
import { navigationTheme } from '../../styles/theme';
import { SETTINGS_ROUTES } from '../settings/routes';

const Stack = createNativeStackNavigator();

/** Renders `children` once the profile is finished and the user has a roster or a console to open. */
export function ProfileGate({ children }) {
  const { profile, rateTables } = useSettings();
  if (!profile.name || (profile.is_driver && rateTables.length === 0)) {
    return <GateNavigator key="setup" firstScreen={ProfileSetupScreen} />;
  }
  if (!profile.is_driver && profile.role !== 'admin') {
    return <GateNavigator key="admin-access" firstScreen={AdminAccessScreen} />;
  }
  return (
    <>
      {children}
      {!profile.depot_id && <NoDepotSheet />}
    </>
  );
}

/** Keeps the account pages, such as Delete account, within reach of someone held at the gate. */
function GateNavigator({ firstScreen }) {
  return (
    <NavigationContainer theme={navigationTheme} documentTitle={{ enabled: false }}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Gate" component={firstScreen} />
        {Object.entries(SETTINGS_ROUTES).map(([name, component]) => (
          <Stack.Screen key={name} name={name} component={component} />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}

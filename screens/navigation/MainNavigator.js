import { createDrawerNavigator } from '@react-navigation/drawer';
import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { StyleSheet } from 'react-native';

import { DrawerMenu } from './DrawerMenu';
import { AdminTabs, DriverTabs } from './TabNavigators';
import { STACK_ROUTES } from './routes';
import { useHolidayRefresh } from '../../services/holidays.service';
import { useSettings } from '../../services/profile.service';
import { useSwapShiftUpload } from '../../services/swaps.service';
import { colors, navigationTheme } from '../../styles/theme';
import { InterruptedFormOpener } from '../log/InterruptedFormOpener';
import { NotificationListener } from '../notifications/NotificationListener';
import { ReminderScheduler } from '../notifications/ReminderScheduler';

const Stack = createNativeStackNavigator();
const Drawer = createDrawerNavigator();

function HomeDrawer() {
  const { profile } = useSettings();
  useHolidayRefresh();
  useSwapShiftUpload();
  return (
    <>
      <NotificationListener />
      <ReminderScheduler />
      <InterruptedFormOpener />
      <Drawer.Navigator
        drawerContent={(props) => <DrawerMenu {...props} />}
        screenOptions={{
          headerShown: false,
          drawerPosition: 'right',
          drawerType: 'front',
          drawerStyle: styles.drawer,
          overlayColor: colors.backdrop,
          // A horizontal swipe changes the week.
          swipeEdgeWidth: 0,
        }}
      >
        {profile.is_driver && <Drawer.Screen name="DriverTabs" component={DriverTabs} />}
        {profile.role === 'admin' && <Drawer.Screen name="AdminTabs" component={AdminTabs} />}
      </Drawer.Navigator>
    </>
  );
}

export function MainNavigator() {
  return (
    <NavigationContainer theme={navigationTheme} documentTitle={{ enabled: false }}>
      <Stack.Navigator
        screenOptions={{
          headerShown: false,
          // From iOS 26 a swipe anywhere goes back by default, which conflicts with `SwipeArea`.
          fullScreenGestureEnabled: false,
        }}
      >
        <Stack.Screen name="Home" component={HomeDrawer} />
        {Object.entries(STACK_ROUTES).map(([name, component]) => (
          <Stack.Screen key={name} name={name} component={component} />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}

const styles = StyleSheet.create({
  drawer: { width: 304, backgroundColor: colors.input },
});

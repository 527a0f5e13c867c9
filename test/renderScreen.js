import { NavigationContainer, createNavigationContainerRef } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { onlineManager } from '@tanstack/react-query';
import { render, waitFor } from '@testing-library/react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { PaperProvider } from 'react-native-paper';

import { createTestAccount } from './account';
import { FeedbackProvider } from '../components/FeedbackProvider';
import { RuntimeContext } from '../context/RuntimeContext';
import { AccountScope } from '../screens/navigation/AccountProvider';
import { useSettings } from '../services/profile.service';
import { paperTheme } from '../styles/theme';

const Stack = createNativeStackNavigator();
const BlankScreen = () => null;

const SettingsGate = ({ children }) => (useSettings() ? children : null);

/**
 * Renders `Component` as a screen above a blank `Home`. `routes` maps other route names to their
 * screens, or to null for a blank one. `prepare(account)` runs before the first render, and the
 * remaining options go to `createTestAccount`.
 */
export async function renderScreen(
  Component,
  { params, routes = {}, isOnline = true, prepare, ...options } = {},
) {
  const context = await createTestAccount(options);
  await prepare?.(context.account);
  onlineManager.setOnline(isOnline);
  const navigation = createNavigationContainerRef();
  const screens = { Home: null, Subject: Component, ...routes };
  render(
    <GestureHandlerRootView>
      <PaperProvider theme={paperTheme}>
        <RuntimeContext.Provider value={context.runtime}>
          <AccountScope account={context.account}>
            <SettingsGate>
              <FeedbackProvider>
                <NavigationContainer
                  ref={navigation}
                  initialState={{ routes: [{ name: 'Home' }, { name: 'Subject', params }] }}
                >
                  <Stack.Navigator screenOptions={{ headerShown: false }}>
                    {Object.entries(screens).map(([name, screen]) => (
                      <Stack.Screen key={name} name={name} component={screen ?? BlankScreen} />
                    ))}
                  </Stack.Navigator>
                </NavigationContainer>
              </FeedbackProvider>
            </SettingsGate>
          </AccountScope>
        </RuntimeContext.Provider>
      </PaperProvider>
    </GestureHandlerRootView>,
  );
  await waitFor(() => expect(navigation.isReady()).toBe(true));
  return { ...context, navigation };
}

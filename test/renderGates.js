import { QueryClientProvider, onlineManager } from '@tanstack/react-query';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AppState, TextInput } from 'react-native';
import { PaperProvider } from 'react-native-paper';

import { createTestAccount, createTestRuntime } from './account';
import { USER_ID } from './builders';
import { FeedbackProvider } from '../components/FeedbackProvider';
import { RuntimeContext } from '../context/RuntimeContext';
import { INSTALLATION_ID } from '../dev/fakes/installation';
import { AuthGate } from '../screens/auth/AuthGate';
import { PinLock } from '../screens/auth/PinLock';
import { ProfileGate } from '../screens/auth/ProfileGate';
import { AccountProvider } from '../screens/navigation/AccountProvider';
import { useSettings } from '../services/profile.service';
import { createQueryClient } from '../services/queryClient';
import { paperTheme } from '../styles/theme';

export const SESSION_ID = 'session-1';
export const IDENTITY = { email: 'driver@example.com', employee_id: 'D1042' };

/** Builds a JWT that the app can decode. Only the server checks a signature. */
export function buildToken(issuedAt = Date.now()) {
  const claims = JSON.stringify({ sid: SESSION_ID, iat: Math.floor(issuedAt / 1000) });
  return `header.${Buffer.from(claims).toString('base64url')}.signature`;
}

/** Stores what a finished sign-in with PIN 2580 leaves in secure storage. */
export async function storeCredentials({ credentials, device }, overrides) {
  await credentials.replace({
    ...IDENTITY,
    installation_id: INSTALLATION_ID,
    user_id: USER_ID,
    token: buildToken(),
    pin: { salt: 'salt', hash: await device.crypto.hashText('salt:2580'), length: 4 },
    ...overrides,
  });
}

const SettingsGate = ({ children }) => (useSettings() ? children : null);

async function mountGates(runtime) {
  render(
    <PaperProvider theme={paperTheme}>
      <QueryClientProvider client={createQueryClient({ retry: false })}>
        <RuntimeContext.Provider value={runtime}>
          <AuthGate>
            <AccountProvider>
              <PinLock>
                <SettingsGate>
                  <FeedbackProvider>
                    <ProfileGate>
                      <TextInput aria-label="Draft" />
                    </ProfileGate>
                  </FeedbackProvider>
                </SettingsGate>
              </PinLock>
            </AccountProvider>
          </AuthGate>
        </RuntimeContext.Provider>
      </QueryClientProvider>
    </PaperProvider>,
  );
  // Flushes the installation check and the first requests.
  await act(async () => {});
}

/** Renders the gates on a fresh installation, around a text input labelled `Draft`. */
export async function renderSignedOut(options) {
  const context = await createTestRuntime(options);
  await mountGates(context.runtime);
  return context;
}

/** Renders the gates for a stored sign-in. The other options go to `createTestAccount`. */
export async function renderSignedIn({ credentials, isOnline = true, ...options } = {}) {
  const context = await createTestAccount(options);
  await storeCredentials(context.runtime, credentials);
  onlineManager.setOnline(isOnline);
  await mountGates(context.runtime);
  return context;
}

/** Emits an event and flushes the promises that it starts, such as Formik's validation. */
export async function emitEvent(element, eventName, ...args) {
  await act(async () => {
    fireEvent(element, eventName, ...args);
  });
}

export const pressButton = async (name) =>
  emitEvent(await screen.findByRole('button', { name }), 'press');

export const fillField = async (label, text) =>
  emitEvent(await screen.findByLabelText(label), 'changeText', text);

export async function enterPin(pin) {
  await screen.findByLabelText(/^0 of \d digits entered/);
  for (const digit of pin) await pressButton(digit);
}

/** Replaces AppState's listeners, and returns the function that emits a state to them. */
export function mockAppState() {
  const listeners = new Set();
  jest.spyOn(AppState, 'addEventListener').mockImplementation((_event, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
  return (state) => act(async () => [...listeners].forEach((listener) => listener(state)));
}

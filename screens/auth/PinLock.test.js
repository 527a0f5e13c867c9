import { screen } from '@testing-library/react-native';
import { AppState } from 'react-native';

import {
  enterPin,
  fillField,
  mockAppState,
  pressButton,
  renderSignedIn,
} from '../../test/renderGates';

const NOW = '2027-01-11T00:00:00Z';

const findContent = () => screen.findByLabelText('Draft');
const readStoredCredentials = (device) => device.secureStorage.getItem('credentials');
const createBiometrics = (isRecognised) => ({
  biometrics: {
    getEnrolledKind: async () => 'fingerprint',
    authenticate: jest.fn(async () => isRecognised),
  },
});

describe('PIN setup', () => {
  const renderSetup = (...reply) =>
    renderSignedIn({
      credentials: { pin: null },
      mockServer: (server) => reply.length && server.onPost('/auth/pin').reply(...reply),
    });

  async function choosePin(pin, repeatedPin = pin) {
    await enterPin(pin);
    await pressButton('Continue');
    await enterPin(repeatedPin);
  }

  it('opens the app and stores only a hash', async () => {
    const { device } = await renderSetup(204);

    await choosePin('137913');

    await findContent();
    expect(await readStoredCredentials(device)).not.toContain('137913');
  });

  it('needs four digits', async () => {
    await renderSetup();

    await enterPin('258');

    expect(screen.getByRole('button', { name: 'Continue' })).toBeDisabled();
  });

  it('starts again when the PINs differ', async () => {
    await renderSetup();

    await choosePin('2580', '2581');

    expect(await screen.findByText('Those PINs don’t match. Try again.')).toBeOnTheScreen();
  });

  it('offers to save again when the server is unreachable', async () => {
    await renderSetup();

    await choosePin('2580');

    await screen.findByText("Can't reach the server, try again");
    expect(screen.getByRole('button', { name: 'Save PIN' })).toBeEnabled();
  });

  it('asks for a new code when the last one is too old', async () => {
    await renderSetup(403, { code: 'code_required' });

    await choosePin('2580');

    expect(await screen.findByText('Check your email')).toBeOnTheScreen();
  });
});

describe('PIN pad', () => {
  it('mounts no screen before the PIN', async () => {
    await renderSignedIn();

    await screen.findByText('Enter your PIN');

    expect(screen.queryByLabelText('Draft', { includeHiddenElements: true })).toBeNull();
  });

  it('opens the app without a connection', async () => {
    await renderSignedIn({ isOnline: false });

    await enterPin('2580');

    expect(await findContent()).toBeOnTheScreen();
  });

  it('stores a wrong attempt and says how many are left', async () => {
    const { device } = await renderSignedIn();

    await enterPin('1111');

    await screen.findByText('Wrong PIN. 4 tries left.');
    expect(JSON.parse(await readStoredCredentials(device)).pin_failure_count).toBe(1);
  });

  it('accepts the right PIN on the fifth attempt and resets the count', async () => {
    const { runtime } = await renderSignedIn({ credentials: { pin_failure_count: 4 } });

    await enterPin('2580');

    await findContent();
    expect(runtime.credentials.getValue().pin_failure_count).toBe(0);
  });

  it('clears the token and emails a code on the fifth wrong PIN', async () => {
    const { runtime } = await renderSignedIn({
      credentials: { pin_failure_count: 4 },
      mockServer: (server) => server.onPost('/auth/request-code').reply(204),
    });

    await enterPin('1111');

    await screen.findByText(/We sent a 6-digit code to driver@example.com/);
    expect(runtime.credentials.getValue()).toMatchObject({ token: null, pin: null });
  });

  it('gives no sixth attempt when the app was ended during the fifth', async () => {
    await renderSignedIn({ credentials: { pin_failure_count: 5 } });

    await enterPin('2580');

    expect(await screen.findByText('Check your email')).toBeOnTheScreen();
  });

  it('keeps the local database after Forgot your PIN', async () => {
    const { device } = await renderSignedIn();

    await pressButton('Forgot your PIN?');
    await pressButton('Email me a code');

    await screen.findByText("Can't reach the server, try again");
    expect(device.sqlite.databases.size).toBe(1);
  });
});

describe('biometric unlock', () => {
  const credentials = { is_biometric_unlock_enabled: true };

  it('opens the app without the PIN', async () => {
    await renderSignedIn({ credentials, device: createBiometrics(true) });

    expect(await findContent()).toBeOnTheScreen();
  });

  it('stays locked when the prompt fails', async () => {
    await renderSignedIn({ credentials, device: createBiometrics(false) });

    await pressButton('Unlock with fingerprint');

    expect(await screen.findByText('Enter your PIN')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Draft')).toBeNull();
  });

  describe('after a launch in the background', () => {
    beforeEach(() => {
      AppState.currentState = 'background';
    });
    afterEach(() => {
      AppState.currentState = 'active';
    });

    it('does not prompt', async () => {
      const { device } = await renderSignedIn({ credentials, device: createBiometrics(false) });

      await screen.findByRole('button', { name: 'Unlock with fingerprint' });

      expect(device.biometrics.authenticate).not.toHaveBeenCalled();
    });

    it('prompts when the user opens the app', async () => {
      const emitAppState = mockAppState();
      await renderSignedIn({ credentials, device: createBiometrics(true) });
      await screen.findByRole('button', { name: 'Unlock with fingerprint' });

      await emitAppState('active');

      expect(await findContent()).toBeOnTheScreen();
    });
  });

  it('does not prompt while it is turned off', async () => {
    const { device } = await renderSignedIn({ device: createBiometrics(true) });

    await enterPin('2580');

    await findContent();
    expect(device.biometrics.authenticate).not.toHaveBeenCalled();
  });
});

describe('returning from the background', () => {
  async function typeThenReturnAfter(seconds) {
    const emitAppState = mockAppState();
    await renderSignedIn({ now: NOW });
    await enterPin('2580');
    await fillField('Draft', 'Half typed');
    await emitAppState('background');
    jest.setSystemTime(Date.parse(NOW) + seconds * 1000);
    await emitAppState('active');
  }

  it('stays open before 5 minutes', async () => {
    await typeThenReturnAfter(299);

    expect(screen.queryByText('Enter your PIN')).toBeNull();
  });

  it.each([300, -60])('hides the screens after %d seconds', async (seconds) => {
    await typeThenReturnAfter(seconds);

    expect(await screen.findByText('Enter your PIN')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Draft')).toBeNull();
  });

  it('keeps typed text through the lock', async () => {
    await typeThenReturnAfter(300);

    await enterPin('2580');

    expect(await findContent()).toHaveDisplayValue('Half typed');
  });
});

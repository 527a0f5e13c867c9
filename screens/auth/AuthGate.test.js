import { act, screen, waitFor } from '@testing-library/react-native';

import { fakes } from '../../dev/fakes';
import { USER_ID } from '../../test/builders';
import {
  IDENTITY,
  SESSION_ID,
  buildToken,
  enterPin,
  fillField,
  pressButton,
  renderSignedIn,
  renderSignedOut,
} from '../../test/renderGates';

const OTHER_USER_ID = '0c9f6f2e-52b1-4d0b-8a55-3f1f4f7b6a10';
const AWAITING_CODE = {
  token: null,
  pin: null,
  pending_sign_in: { ...IDENTITY, requested_at: Date.now() },
};

const acceptCodeRequest = (server) => server.onPost('/auth/request-code').reply(204);
const acceptCode = (response) => (server) =>
  server.onPost('/auth/verify').reply(200, { token: buildToken(), user_id: USER_ID, ...response });
const readBody = (server, url) =>
  JSON.parse(server.history.post.find((request) => request.url === url).data);
const createErasureSpies = () => ({
  notifications: { ...fakes.notifications, cancelAll: jest.fn() },
  photoFiles: { ...fakes.photoFiles, deleteUserDirectory: jest.fn() },
});

async function submitSignIn(employeeId = 'D1042', email = 'driver@example.com') {
  await fillField('Employee ID', employeeId);
  await fillField('Email', email);
  await pressButton('Send code');
}

describe('sign-in', () => {
  it('accepts any letter case with spaces around it', async () => {
    const { server } = await renderSignedOut({ mockServer: acceptCodeRequest });

    await submitSignIn(' d1042 ', ' Driver@Example.com ');

    await screen.findByText('Check your email');
    expect(readBody(server, '/auth/request-code')).toEqual(IDENTITY);
  });

  it('shows an invalid employee ID inline', async () => {
    await renderSignedOut();

    await submitSignIn('D1');

    expect(await screen.findByText(/is 4 to 10 letters and numbers/)).toBeOnTheScreen();
  });

  it('keeps the form when the server is unreachable', async () => {
    await renderSignedOut();

    await submitSignIn();

    expect(await screen.findByText("Can't reach the server, try again")).toBeOnTheScreen();
    expect(screen.getByLabelText('Email')).toHaveDisplayValue('driver@example.com');
  });

  it('fills the form again after Use a different email', async () => {
    await renderSignedOut({ mockServer: acceptCodeRequest });
    await submitSignIn();

    await pressButton('Use a different email');

    expect(await screen.findByLabelText('Employee ID')).toHaveDisplayValue('D1042');
  });

  it('ignores the credentials of an uninstalled copy', async () => {
    const { runtime } = await renderSignedIn({ credentials: { installation_id: 'earlier' } });

    await screen.findByText('Sign in');

    expect(runtime.credentials.getValue().token).toBeUndefined();
  });
});

describe('code screen', () => {
  it('verifies a pasted code with spaces, naming the previous user', async () => {
    const { server } = await renderSignedIn({
      credentials: AWAITING_CODE,
      mockServer: acceptCode(),
    });

    await fillField('6-digit code', ' 407 193 ');

    await screen.findByText('Choose a PIN');
    expect(readBody(server, '/auth/verify')).toEqual({
      ...IDENTITY,
      code: '407193',
      previous_user_id: USER_ID,
    });
  });

  it('does not offer the previous user’s id to another email', async () => {
    const { server } = await renderSignedIn({
      credentials: { ...AWAITING_CODE, email: 'other@example.com' },
      mockServer: acceptCode({ user_id: OTHER_USER_ID }),
    });

    await fillField('6-digit code', '407193');

    await screen.findByText('Choose a PIN');
    expect(readBody(server, '/auth/verify').previous_user_id).toBeNull();
  });

  it('shows a refused code inline', async () => {
    await renderSignedIn({
      credentials: AWAITING_CODE,
      mockServer: (server) =>
        server.onPost('/auth/verify').reply(400, { code: 'invalid_code', message: 'Wrong code.' }),
    });

    await fillField('6-digit code', '000000');

    expect(await screen.findByRole('alert', { name: 'Wrong code.' })).toBeOnTheScreen();
  });

  it('waits again after a resend', async () => {
    await renderSignedIn({
      credentials: { ...AWAITING_CODE, pending_sign_in: { ...IDENTITY, requested_at: 1 } },
      mockServer: acceptCodeRequest,
    });

    await pressButton('Send a new code');

    expect(await screen.findByText(/^Send a new code in 0:/)).toBeOnTheScreen();
  });

  it('cancels notifications but keeps the data when another user signs in', async () => {
    const { device } = await renderSignedIn({
      credentials: AWAITING_CODE,
      device: createErasureSpies(),
      mockServer: acceptCode({ user_id: OTHER_USER_ID }),
    });

    await fillField('6-digit code', '407193');

    await screen.findByText('Choose a PIN');
    expect(device.notifications.cancelAll).toHaveBeenCalled();
    expect(device.sqlite.databases.has(`dutyline-${USER_ID}.db`)).toBe(true);
  });

  it('erases the previous account when it was deleted while signed out', async () => {
    const { device } = await renderSignedIn({
      credentials: AWAITING_CODE,
      mockServer: acceptCode({ user_id: OTHER_USER_ID, is_previous_user_deleted: true }),
      device: createErasureSpies(),
    });

    await fillField('6-digit code', '407193');

    await screen.findByText('Choose a PIN');
    expect(device.sqlite.databases.has(`dutyline-${USER_ID}.db`)).toBe(false);
  });

  it('revokes the session that an offline sign-out left on the server', async () => {
    const { server } = await renderSignedIn({
      credentials: { ...AWAITING_CODE, ended_session_id: SESSION_ID },
      mockServer: acceptCode(),
    });

    await fillField('6-digit code', '407193');

    await screen.findByText('Choose a PIN');
    expect(server.history.delete[0].url).toBe('/auth/sessions/session-1');
  });
});

describe('session', () => {
  it('renews a token that is older than a day', async () => {
    const { runtime } = await renderSignedIn({
      credentials: { token: buildToken(Date.now() - 25 * 60 * 60 * 1000) },
      mockServer: (server) => server.onPost('/auth/renew').reply(200, { token: 'renewed' }),
    });

    await waitFor(() => expect(runtime.credentials.getValue().token).toBe('renewed'));
  });

  it('keeps the screens mounted when the token changes', async () => {
    const { runtime } = await renderSignedIn();
    await enterPin('2580');
    await fillField('Draft', 'Half typed');

    await act(() => runtime.credentials.update({ token: buildToken(Date.now() + 5000) }));

    expect(screen.getByLabelText('Draft')).toHaveDisplayValue('Half typed');
  });

  it('asks for sign-in and keeps the database after a 401', async () => {
    const { device } = await renderSignedIn({ mockServer: (server) => server.onAny().reply(401) });

    await screen.findByText(/Your sign-in has ended/);

    expect(screen.getByLabelText('Email')).toHaveDisplayValue('driver@example.com');
    expect(device.sqlite.databases.size).toBe(1);
  });

  it('erases the database, photos and notifications after a 410', async () => {
    const { device } = await renderSignedIn({
      device: createErasureSpies(),
      mockServer: (server) => server.onAny().reply(410),
    });

    await screen.findByText(/Your account is deleted/);

    expect(device.sqlite.databases.size).toBe(0);
    expect(device.photoFiles.deleteUserDirectory).toHaveBeenCalledWith(USER_ID);
    expect(device.notifications.cancelAll).toHaveBeenCalled();
  });

  it('finishes an interrupted erasure at the next launch', async () => {
    const { device, runtime } = await renderSignedIn({
      credentials: { token: null, is_deleted: true },
      device: createErasureSpies(),
    });

    await screen.findByText(/Your account is deleted/);

    expect(device.sqlite.databases.size).toBe(0);
    expect(runtime.credentials.getValue().email).toBeUndefined();
  });

  it('offers a retry when the erasure fails', async () => {
    const device = createErasureSpies();
    device.photoFiles.deleteUserDirectory.mockRejectedValueOnce(new Error('Storage is busy'));
    await renderSignedIn({ credentials: { token: null, is_deleted: true }, device });

    await pressButton('Try again');

    expect(await screen.findByText(/Your account is deleted/)).toBeOnTheScreen();
  });
});

import { screen, waitFor } from '@testing-library/react-native';

import { DeleteAccountScreen } from './DeleteAccountScreen';
import { fillField, pressButton } from '../../test/renderGates';
import { renderScreen } from '../../test/renderScreen';

const renderWithReply = (...reply) =>
  renderScreen(DeleteAccountScreen, {
    mockServer: (server) => server.onPost('/auth/delete-account').reply(...reply),
  });

async function submitDeletion(answer = 'Delete for good') {
  await fillField('Your PIN', '2580');
  await pressButton('Delete my account');
  await pressButton(answer);
}

it('marks the local data for erasure once the server accepts', async () => {
  const { runtime } = await renderWithReply(204);

  await submitDeletion();

  await waitFor(() =>
    expect(runtime.credentials.getValue()).toMatchObject({ token: null, is_deleted: true }),
  );
});

it('sends nothing when the confirmation is declined', async () => {
  const { server } = await renderWithReply(204);

  await submitDeletion('Keep my account');

  await screen.findByRole('button', { name: 'Delete my account', disabled: false });
  expect(server.history.post).toEqual([]);
});

it('shows a wrong PIN inline', async () => {
  await renderWithReply(403, { code: 'wrong_pin', message: 'Wrong PIN. 4 tries left.' });

  await submitDeletion();

  expect(await screen.findByText(/^Wrong PIN. 4 tries left./)).toBeOnTheScreen();
});

it('says that it needs a connection while offline', async () => {
  await renderScreen(DeleteAccountScreen, { isOnline: false });

  expect(await screen.findByText(/Deleting your account needs a connection/)).toBeOnTheScreen();
});

import { screen } from '@testing-library/react-native';

import { ChangePinScreen } from './ChangePinScreen';
import { checkPin } from '../../services/authPin.service';
import { fillField, pressButton, storeCredentials } from '../../test/renderGates';
import { renderScreen } from '../../test/renderScreen';

const renderWithReply = (...reply) =>
  renderScreen(ChangePinScreen, {
    prepare: storeCredentials,
    mockServer: (server) => reply.length && server.onPost('/auth/pin').reply(...reply),
  });

async function submitPins(repeatedPin = '137913') {
  await fillField('Current PIN', '2580');
  await fillField('New PIN', '137913');
  await fillField('New PIN again', repeatedPin);
  await pressButton('Save PIN');
}

it('unlocks with the new PIN once the server accepts it', async () => {
  const { runtime } = await renderWithReply(204);

  await submitPins();

  await screen.findByText('PIN changed');
  expect(await checkPin(runtime, '137913')).toBe(true);
});

it('keeps the old PIN when the server is unreachable', async () => {
  const { runtime } = await renderWithReply();

  await submitPins();

  await screen.findByText("Can't reach the server, try again");
  expect(await checkPin(runtime, '2580')).toBe(true);
});

it('shows a wrong current PIN inline', async () => {
  await renderWithReply(403, { code: 'wrong_pin', message: 'Wrong PIN. 4 tries left.' });

  await submitPins();

  expect(await screen.findByText(/^Wrong PIN. 4 tries left./)).toBeOnTheScreen();
});

it('refuses new PINs that differ', async () => {
  await renderWithReply();

  await submitPins('137914');

  expect(await screen.findByText('Those PINs don’t match')).toBeOnTheScreen();
});

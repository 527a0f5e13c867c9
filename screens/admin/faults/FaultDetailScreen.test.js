import { screen } from '@testing-library/react-native';

import { FaultDetailScreen } from './FaultDetailScreen';
import {
  SERVER_ERROR,
  buildAdminCheck,
  buildFaultGroup,
  buildPage,
  listPutBodies,
  renderAdminScreen,
} from '../../../test/admin';
import { fillField, pressButton, pressRole, waitForClose } from '../../../test/interactions';

const group = buildFaultGroup();
const check = buildAdminCheck({ failedItems: ['mirrors'], note: 'Left mirror cracked.' });

const renderFault = ({ updateReply = [204], ...options } = {}) =>
  renderAdminScreen(FaultDetailScreen, {
    params: { group },
    mockServer(server) {
      server.onGet(`/admin/faults/${group.id}/checks`).reply(200, buildPage([check]));
      server.onPut(`/admin/faults/${group.id}`).reply(...updateReply);
    },
    ...options,
  });

it('opens a check that reported the fault', async () => {
  const { navigation } = await renderFault();

  await pressButton(/Left mirror cracked/);

  expect(navigation.getCurrentRoute().params).toEqual({ checkId: check.id });
});

it('saves the status and note', async () => {
  const { server, navigation } = await renderFault();
  await pressButton('Update fault');

  await pressRole('radio', 'Resolved');
  await fillField('Note (optional)', ' Replaced. ');
  await pressButton('Save');

  await waitForClose(navigation);
  expect(listPutBodies(server)).toEqual([{ status: 'resolved', admin_note: 'Replaced.' }]);
});

it('keeps the note when saving fails', async () => {
  await renderFault({ updateReply: [500, SERVER_ERROR] });
  await pressButton('Update fault');
  await fillField('Note (optional)', 'Replaced.');

  await pressButton('Save');

  expect(await screen.findByText('The server had a problem.')).toBeOnTheScreen();
  expect(screen.getByDisplayValue('Replaced.')).toBeOnTheScreen();
});

it('asks before discarding a typed note', async () => {
  await renderFault();
  await pressButton('Update fault');
  await fillField('Note (optional)', 'Replaced.');

  await pressButton('Close');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

it('disables updating while offline', async () => {
  await renderFault({ isOnline: false });

  await screen.findByText('Left mirror cracked.');
  expect(screen.getByRole('button', { name: 'Update fault' })).toBeDisabled();
});

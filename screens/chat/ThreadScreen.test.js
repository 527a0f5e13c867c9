import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { ThreadScreen } from './ThreadScreen';
import { OTHER_USER_ID, buildMessage, mockHistory } from '../../test/chat';
import { renderScreen } from '../../test/renderScreen';

const renderThread = (history) =>
  renderScreen(ThreadScreen, {
    params: { driverId: OTHER_USER_ID },
    profile: { role: 'admin' },
    mockServer: (server) =>
      mockHistory(server, { messages: [], thread: { driver_id: OTHER_USER_ID }, ...history }),
  });

it('is titled with the driver’s name', async () => {
  await renderThread({ driver: { name: 'Night Driver' } });

  expect(await screen.findByRole('heading', { name: 'Night Driver' })).toBeOnTheScreen();
});

it('queues a reply in the driver’s thread', async () => {
  const { store } = await renderThread();

  fireEvent.changeText(await screen.findByLabelText('Message'), 'Bay 4');
  fireEvent.press(screen.getByRole('button', { name: 'Send' }));

  await waitFor(async () =>
    expect(await store.list('message')).toMatchObject([
      { thread_driver_id: OTHER_USER_ID, sender_role: 'admin', body: 'Bay 4' },
    ]),
  );
});

it('labels a reply from another admin', async () => {
  await renderThread({
    messages: [buildMessage(1, { thread_driver_id: OTHER_USER_ID, sender_id: null })],
  });

  expect(await screen.findByText('Another admin · 17:48 · Sent')).toBeOnTheScreen();
});

it('has no composer once the driver has left the depot', async () => {
  await renderThread({ driver: null });

  await screen.findByText(/has left the depot/);

  expect(screen.queryByLabelText('Message')).toBeNull();
});

import { presentMissedNotifications, presentNotification } from './notifications.service';
import { createTestAccount } from '../test/account';
import { USER_ID } from '../test/builders';
import { buildNotification, mockNotifications } from '../test/chat';

async function openAccount(items, signedInAt) {
  const send = jest.fn();
  const context = await createTestAccount({
    device: { pushGateway: { send } },
    mockServer: (server) => mockNotifications(server, items, signedInAt),
  });
  return { ...context, send };
}

it('presents a missed notification with the screen that it opens', async () => {
  const { account, send } = await openAccount([buildNotification('1')]);

  await presentMissedNotifications(account);

  expect(send.mock.calls).toEqual([
    [USER_ID, 'Title 1', 'Body 1', { name: 'SwapDetail', params: { swapId: 'swap-1' } }],
  ]);
});

it('presents once when the socket and the background task race', async () => {
  const notification = buildNotification('1');
  const { account, send } = await openAccount([notification]);

  await Promise.all([
    presentMissedNotifications(account),
    presentNotification(account, notification),
  ]);

  expect(send).toHaveBeenCalledTimes(1);
});

it('does not present again after the account is reopened', async () => {
  const { account, runtime, send } = await openAccount([buildNotification('1')]);
  await presentMissedNotifications(account);

  await runtime.closeAccount();
  await presentMissedNotifications(await runtime.getAccount());

  expect(send).toHaveBeenCalledTimes(1);
});

it('presents nothing from before this phone signed in', async () => {
  const { account, send } = await openAccount([buildNotification('1')], '2027-01-11T07:00:00Z');

  await presentMissedNotifications(account);

  expect(send).not.toHaveBeenCalled();
});

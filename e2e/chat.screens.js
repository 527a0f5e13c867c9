import { fillField, getVisibleText, openTab, pressButton } from './support/actions';
import { attachPhoto, openInbox, postMessage, sendMessage } from './support/chat';
import { test } from './support/fixtures';
import { captureScreen } from './support/screenshots';

test('a driver’s chat', async ({ createDriver, openPhone }) => {
  const driver = await createDriver();
  const page = await openPhone({ user: driver });
  await openTab(page, 'Chat');
  await getVisibleText(page, /has no admin yet/).waitFor();
  await captureScreen(page, 'chat-empty');

  await attachPhoto(page);
  await fillField(page, 'Message', 'Left mirror on 2847 is cracked.');
  await captureScreen(page, 'chat-draft');

  await pressButton(page, 'Send');
  await getVisibleText(page, /· Sent$/).waitFor();
  const admin = await createDriver({ depotId: driver.depotId, isAdmin: true });
  await postMessage(admin, driver, 'Thanks. Workshop has it tonight, take 2851 in the morning.');
  await getVisibleText(page, /^Thanks/).waitFor();
  await getVisibleText(page, /has no admin yet/).waitFor({ state: 'hidden' });
  await page.context().setOffline(true);
  await sendMessage(page, 'Which bay is 2851 in?');
  await captureScreen(page, 'chat-offline');

  await fillField(page, 'Message', 'A very long message. '.repeat(195));
  await captureScreen(page, 'chat-too-long');
});

test('an admin’s inbox', async ({ createDriver, openPhone }) => {
  const admin = await createDriver({ name: 'Sample Admin', isAdmin: true });
  const page = await openPhone({ user: admin });
  await openInbox(page);
  await getVisibleText(page, 'No messages yet').waitFor();
  await captureScreen(page, 'inbox-empty');

  const { depotId } = admin;
  const driver = await createDriver({ depotId });
  const longNamedDriver = await createDriver({
    depotId,
    name: 'Sample Driver With A Long Double-Barrelled Name',
    employee_id: 'D2210',
  });
  await postMessage(longNamedDriver, longNamedDriver, 'Can I have the late sign-on on Friday?');
  await postMessage(admin, longNamedDriver, 'Yes, offer your shift in Swaps and I’ll approve it.');
  await postMessage(driver, driver, 'Road closed on route 431.');
  await postMessage(
    driver,
    driver,
    'Police are diverting us through the back streets, so I’m running about 20 minutes late and will miss the start of my break.',
  );
  await getVisibleText(page, /^Police/).waitFor();
  await captureScreen(page, 'inbox');

  await pressButton(page, 'New message');
  await getVisibleText(page, 'Employee ID D2210').waitFor();
  await captureScreen(page, 'inbox-new-message');

  await pressButton(page, /^Test Driver, employee/);
  await sendMessage(page, 'Thanks. Take your full break when you get in.');
  await getVisibleText(page, /· Sent$/).waitFor();
  await captureScreen(page, 'inbox-thread');
});

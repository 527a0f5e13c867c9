import { fireEvent, screen } from '@testing-library/react-native';

import { NewThreadScreen } from './NewThreadScreen';
import { OTHER_USER_ID } from '../../test/chat';
import { renderScreen } from '../../test/renderScreen';

const member = { id: OTHER_USER_ID, name: 'Night Driver', employee_id: 'N7700' };

const renderSearch = () =>
  renderScreen(NewThreadScreen, {
    routes: { Thread: null },
    mockServer: (server) =>
      server.onGet('/chat/members').reply(({ params }) => [200, params.search ? [] : [member]]),
  });

it('opens the chosen driver’s thread', async () => {
  const { navigation } = await renderSearch();

  fireEvent.press(await screen.findByText('Night Driver'));

  expect(navigation.getCurrentRoute()).toMatchObject({
    name: 'Thread',
    params: { driverId: OTHER_USER_ID },
  });
});

it('says when no driver matches the search', async () => {
  await renderSearch();

  fireEvent.changeText(await screen.findByLabelText('Name or employee ID'), 'zzz');

  expect(await screen.findByText('No driver matches')).toBeOnTheScreen();
});

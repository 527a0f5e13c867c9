import { act, waitFor } from '@testing-library/react-native';

import { useSwapShiftUpload } from './swaps.service';
import { buildPattern } from '../test/builders';
import { renderScreen } from '../test/renderScreen';
import { NOW, WEEKDAY_PATTERN, mockSwapServer } from '../test/swaps';

function UploadHost() {
  useSwapShiftUpload();
  return null;
}

const renderWithSwapOnThursday = () =>
  renderScreen(UploadHost, {
    now: NOW,
    records: { roster_pattern: [WEEKDAY_PATTERN] },
    mockServer: (server) => mockSwapServer(server, { summary: { dates: ['2027-01-28'] } }),
  });

const waitForUploadedDates = (store, expectedDates) =>
  waitFor(async () => {
    const shifts = (await store.list('shift')).filter(({ sync }) => sync === 'uploaded');
    expect(shifts.map(({ date }) => date)).toEqual(expectedDates);
  });

it('uploads the shifts around an undecided swap', async () => {
  const { store } = await renderWithSwapOnThursday();

  await waitForUploadedDates(store, ['2027-01-27']);
});

it('uploads a shift that a new roster adds around an undecided swap', async () => {
  const { store } = await renderWithSwapOnThursday();
  await waitForUploadedDates(store, ['2027-01-27']);
  const pattern = buildPattern([[null, null, null, '08:00-12:00', null, null, null]], {
    imported_at: '2027-01-20T00:00:00Z',
  });

  await act(() => store.write((writer) => writer.create('roster_pattern', pattern)));

  await waitForUploadedDates(store, ['2027-01-27', '2027-01-28']);
});

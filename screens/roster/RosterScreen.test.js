import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';

import { RosterScreen } from './RosterScreen';
import { getRosterShiftId } from '../../domain/recordIds';
import { USER_ID, buildManualShift, buildPattern } from '../../test/builders';
import { pressButton, pressRole } from '../../test/interactions';
import { renderScreen } from '../../test/renderScreen';
import { buildSampleRoster } from '../../test/sampleRoster';

const routes = { ShiftDetail: null, ShiftForm: null, CheckForm: null, RosterEditor: null };
const renderRoster = ({ records, ...options } = {}) =>
  renderScreen(RosterScreen, {
    now: '2027-01-25T04:12:00+11:00',
    routes,
    records: { roster_pattern: [buildSampleRoster()], ...records },
    ...options,
  });
const findButton = (name) => screen.findByRole('button', { name });
const buildOneLineRoster = (...days) => [
  buildPattern([[...days, ...Array(7 - days.length).fill(null)]]),
];

it('says what to do when there are no shifts', async () => {
  await renderRoster({ records: { roster_pattern: [] } });

  expect(await screen.findByText('Import a roster PDF or add a shift')).toBeOnTheScreen();
});

it('shows a shift’s times, break, routes and pay', async () => {
  await renderRoster();

  expect(
    await findButton(
      'Mon 25 Jan, 05:12 – 13:40, Early, break 09:20–10:00, routes 370 428, $237.60',
    ),
  ).toBeOnTheScreen();
});

it('totals the week', async () => {
  await renderRoster({
    records: { roster_pattern: buildOneLineRoster('08:00-16:00', null, '08:00-12:30') },
  });

  expect(await screen.findByLabelText('Week total: $375.00, 12 h 30 min')).toBeOnTheScreen();
});

it('shows Sunday in its own week', async () => {
  await renderRoster({ now: '2027-01-31T23:30:00+11:00' });

  expect(await screen.findByText('25 – 31 Jan')).toBeOnTheScreen();
});

it('counts down to the next sign-on', async () => {
  await renderRoster();

  expect(await screen.findByText('Sign on in 1 h · Duty 1204')).toBeOnTheScreen();
});

it('starts a post-trip check for the shift in progress', async () => {
  const { navigation } = await renderRoster({ now: '2027-01-25T13:00:00+11:00' });

  await pressButton('Post-trip check');

  expect(navigation.getCurrentRoute().params).toEqual({
    shiftId: getRosterShiftId(USER_ID, '2027-01-25', 0),
    date: '2027-01-25',
    kind: 'post',
  });
});

it('reads only the new week and its neighbouring days on a change of week', async () => {
  const { store } = await renderRoster();
  await screen.findByText('Sign on in 1 h · Duty 1204');
  await screen.findByText('Line 4 of 4');
  const list = jest.spyOn(store, 'list');

  await pressButton('Next week');
  await screen.findByText('Line 1 of 4');

  const ranges = list.mock.calls.filter(([type, filters]) => type === 'shift' && filters.from);
  expect(ranges).toEqual([['shift', { from: '2027-01-30', to: '2027-02-09' }]]);
});

it('returns to today', async () => {
  await renderRoster();
  await pressButton('Next week');

  await pressButton('Today');

  expect(await screen.findByText('25 – 31 Jan')).toBeOnTheScreen();
});

it('totals only the month’s own days', async () => {
  await renderRoster();

  await pressRole('tab', 'Month');

  expect(await screen.findByLabelText('Shifts: 20')).toBeOnTheScreen();
});

it('opens a shift from the month', async () => {
  const { navigation } = await renderRoster();
  await pressRole('tab', 'Month');

  await pressButton('Mon 4 Jan, 05:12 – 13:40');

  expect(navigation.getCurrentRoute()).toMatchObject({
    name: 'ShiftDetail',
    params: { date: '2027-01-04' },
  });
});

it('links a line that was not entered to the editor', async () => {
  const pattern = buildSampleRoster({ line_count: 6, anchor_line: 2 });
  const { navigation } = await renderRoster({ records: { roster_pattern: [pattern] } });

  await pressButton('Mon 25 Jan, Line not entered');

  expect(navigation.getCurrentRoute().params).toEqual({ patternId: pattern.id, lineNumber: 5 });
});

it.each([
  ['RDO', 'Day off · RDO'],
  ['SPARE', 'Spare'],
])('shows the day code %s', async (day_code, text) => {
  await renderRoster({ records: { roster_pattern: buildOneLineRoster({ day_code }) } });

  expect(await screen.findByText(text)).toBeOnTheScreen();
});

it('names the night of a sign-on past midnight', async () => {
  await renderRoster({ records: { roster_pattern: buildOneLineRoster('24:20-08:00') } });

  expect(await findButton(/^Mon 25 Jan, 00:20 – 08:00, .*Mon night into Tue/)).toBeOnTheScreen();
});

it.each([
  ['cancelled', 'Removed · 09:00 – 12:00'],
  ['swapped_out', 'Swapped out · 09:00 – 12:00'],
])('keeps a %s shift visible', async (status, text) => {
  await renderRoster({
    records: { shift: [buildManualShift('2027-01-28', '09:00-12:00', { status })] },
  });

  expect(await screen.findByText(text)).toBeOnTheScreen();
});

it('does not call a shift that an import cancelled removed', async () => {
  const fields = { source: 'roster', status: 'cancelled', edited: false };

  await renderRoster({
    records: { shift: [buildManualShift('2027-01-28', '09:00-12:00', fields)] },
  });

  expect(await screen.findByText('No longer rostered · 09:00 – 12:00')).toBeOnTheScreen();
});

it('lets a rostered driver work a day off', async () => {
  const { navigation } = await renderRoster();

  await pressButton('Thu 28 Jan, Day off');
  await pressButton('Work this day');

  expect(navigation.getCurrentRoute()).toMatchObject({
    name: 'ShiftForm',
    params: { date: '2027-01-28' },
  });
});

it('warns about a short rest after the previous week’s last shift', async () => {
  await renderRoster({ records: { shift: [buildManualShift('2027-01-24', '20:00-23:12')] } });

  expect(await screen.findByText(/^Mon 25 Jan: Only 6 h rest between shifts/)).toBeOnTheScreen();
});

it('marks a shift that was saved offline', async () => {
  const shift = buildManualShift('2027-01-28', '09:00-12:00');
  await renderRoster({
    isOnline: false,
    prepare: ({ store }) => store.write((writer) => writer.create('shift', shift)),
  });

  expect(await screen.findByLabelText('Not uploaded yet')).toBeOnTheScreen();
});

it('syncs on pull to refresh', async () => {
  const { server } = await renderRoster();
  await screen.findByText('Line 4 of 4');
  server.resetHistory();

  await act(() => screen.UNSAFE_getByType(RefreshControl).props.onRefresh());

  await waitFor(() => expect(server.history.get.map(({ url }) => url)).toContain('/sync/pull'));
});

it('offers a retry when the week cannot be read', async () => {
  const { store } = await renderRoster();
  await screen.findByText('Line 4 of 4');
  const list = jest.spyOn(store, 'list').mockRejectedValue(new Error('disk I/O error'));
  await pressButton('Next week');
  const retryButton = await findButton('Try again');
  list.mockRestore();

  fireEvent.press(retryButton);

  expect(await screen.findByText('Line 1 of 4')).toBeOnTheScreen();
});

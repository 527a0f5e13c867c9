import { act, fireEvent, screen } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { PayScreen } from './PayScreen';
import { updatePreferences } from '../../services/profile.service';
import { buildManualShift, buildPattern } from '../../test/builders';
import { pressButton, pressRole } from '../../test/interactions';
import {
  buildAllowance,
  buildLeaveEntry,
  buildOvertimeEntry,
  buildPayslip,
} from '../../test/payBuilders';
import { renderScreen } from '../../test/renderScreen';

const WEDNESDAY_NOON = '2027-01-13T12:00:00+11:00';
const monday = buildManualShift('2027-01-11', '08:00-16:00');
const saturday = buildManualShift('2027-01-16', '10:00-14:00');
const RECORDS = {
  shift: [
    buildManualShift('2026-06-30', '08:00-16:00'),
    buildManualShift('2026-07-01', '08:00-10:00'),
    buildManualShift('2027-01-05', '08:00-13:00'),
    monday,
    saturday,
  ],
  overtime_entry: [buildOvertimeEntry(monday, 60)],
  allowance: [buildAllowance(monday, 1200)],
  leave_entry: [buildLeaveEntry('2027-01-14')],
};

const renderPay = ({ records, ...options } = {}) =>
  renderScreen(PayScreen, {
    now: WEDNESDAY_NOON,
    records: { ...RECORDS, ...records },
    routes: { ShiftDetail: null, PayslipCheck: null, RateForm: null },
    ...options,
  });

it('shows the parts of the gross estimate while offline', async () => {
  await renderPay({ isOnline: false });

  expect(await screen.findByLabelText('Gross estimate: $735.00 for 20 h 36 min')).toBeOnTheScreen();
  for (const label of [
    'Ordinary, 12 h, $360.00',
    'Penalties, $90.00',
    'Overtime, 1 h, $45.00',
    'Allowances, $12.00',
    'Leave, 7 h 36 min, $228.00',
  ]) {
    expect(screen.getByLabelText(label)).toBeOnTheScreen();
  }
});

it('lists shifts and leave that add up to the gross estimate', async () => {
  await renderPay();

  expect(await screen.findByLabelText('Total: $735.00')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /Mon 11 Jan/ })).toHaveTextContent(/\$297\.00/);
  expect(screen.getByRole('button', { name: /Annual leave/ })).toHaveTextContent(/\$228\.00/);
  expect(screen.getByRole('button', { name: /Sat 16 Jan/ })).toHaveTextContent(/\$210\.00/);
});

it('splits the week into earned and still to work', async () => {
  await renderPay();

  expect(await screen.findByLabelText('Earned so far: $297.00')).toBeOnTheScreen();
  expect(screen.getByLabelText('Still to work: $438.00')).toBeOnTheScreen();
});

it('opens a shift from the list behind the penalties', async () => {
  const { navigation } = await renderPay();

  await pressButton('Penalties, $90.00');
  fireEvent.press(await screen.findByText('10:00 – 14:00'));

  expect(navigation.getCurrentRoute().params).toEqual({ shiftId: saturday.id, date: '2027-01-16' });
});

it('shows the previous week after a swipe to the right', async () => {
  await renderPay();
  await screen.findByText('This week');

  await act(async () =>
    fireGestureHandler(getByGestureTestId('swipe'), [{ translationX: 0 }, { translationX: 120 }]),
  );

  expect(await screen.findByLabelText('Gross estimate: $150.00 for 5 h')).toBeOnTheScreen();
});

it('describes each bar of the chart', async () => {
  await renderPay();

  expect(
    await screen.findByLabelText(/4 – 10 Jan: \$150\.00\. 11 – 17 Jan: \$735\.00$/),
  ).toBeOnTheScreen();
});

it('totals what was earned from 1 July until now', async () => {
  await renderPay();

  expect(await screen.findByText('$507.00 earned since 1 July')).toBeOnTheScreen();
});

it('does not read the financial year again when the week changes', async () => {
  const { store } = await renderPay();
  await screen.findByText(/earned since 1 July/);
  const listSpy = jest.spyOn(store, 'list');

  await pressButton('Previous week');
  await screen.findByLabelText('Gross estimate: $150.00 for 5 h');

  const startDates = listSpy.mock.calls.map(([, filters]) => filters?.from).filter(Boolean);
  expect(new Set(startDates)).toEqual(new Set(['2027-01-04']));
});

it('totals a fortnightly pay period', async () => {
  const cycle = { pay_period_days: 14, pay_period_start: '2027-01-05' };
  await renderPay({
    prepare: (account) =>
      account.store.write((writer) => updatePreferences(writer, cycle, account)),
  });

  await pressRole('tab', 'Pay period');

  expect(await screen.findByLabelText(/^Gross estimate: \$885\.00/)).toBeOnTheScreen();
  expect(screen.getByText('5 – 18 Jan')).toBeOnTheScreen();
});

it('shows the gap of the last finished period', async () => {
  const payslip = buildPayslip({ from: '2027-01-04', to: '2027-01-10' }, 9900);

  await renderPay({ records: { payslip: [payslip] } });

  expect(await screen.findByText('$51.00 less than your estimate')).toBeOnTheScreen();
});

it('says that a week has no shifts', async () => {
  await renderPay({ records: { shift: [], leave_entry: [] } });

  expect(await screen.findByText('No shifts in this week')).toBeOnTheScreen();
});

it('warns that a line which was not entered is left out', async () => {
  const pattern = buildPattern([Array(7).fill('08:00-16:00')], { line_count: 2 });

  await renderPay({ records: { roster_pattern: [pattern] } });

  expect(await screen.findByText(/leaves out 4 days on a roster line/)).toBeOnTheScreen();
});

it('asks for the amount of a meal allowance that is not set', async () => {
  const shift = buildManualShift('2027-01-12', '08:00-16:00', { breaks: ['12:00-12:30'] });
  shift.breaks[0].outside_depot = true;
  const { navigation } = await renderPay({ records: { shift: [shift] } });

  await pressButton('Set amount');

  expect(navigation.getCurrentRoute().params.focusField).toBe('meal_allowance_cents');
});

it('offers a retry when the schedule cannot be read', async () => {
  const failShiftQueries = ({ store }) => {
    const { list } = store;
    store.list = (type, filters) =>
      type === 'shift' ? Promise.reject(new Error('Disk error')) : list(type, filters);
  };

  await renderPay({ prepare: failShiftQueries });

  expect((await screen.findAllByRole('button', { name: 'Try again' }))[0]).toBeOnTheScreen();
});

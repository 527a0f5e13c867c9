import { screen } from '@testing-library/react-native';

import { buildManualShift } from '../../../test/builders';
import { fillField, pressButton } from '../../../test/interactions';
import { buildOvertimeEntry, buildPayslip } from '../../../test/payBuilders';
import { renderPayRoute, submitForm } from '../../../test/payScreens';

const WEEK = { from: '2027-01-04', to: '2027-01-10' };
const shift = buildManualShift('2027-01-05', '08:00-16:00');

/** The estimate is $285.00: $240.00 for the shift and $45.00 for its overtime. */
const renderCheck = (payslips = [], options) =>
  renderPayRoute('PayslipCheck', {
    params: { date: WEEK.from },
    records: { shift: [shift], overtime_entry: [buildOvertimeEntry(shift, 60)], payslip: payslips },
    ...options,
  });

it('shows the estimate until a payslip is entered', async () => {
  await renderCheck();

  expect(await screen.findByText('Your estimate is $285.00')).toBeOnTheScreen();
});

it('names a possible cause for a payslip entered offline', async () => {
  await renderCheck([], { isOnline: false });

  await pressButton('Enter payslip');
  await fillField('Gross pay', '$240');
  await submitForm('Compare with estimate');

  expect(await screen.findByText('$45.00 less than your estimate')).toBeOnTheScreen();
  expect(screen.getByText(/same as your overtime of 1 h on Tue 5 Jan/)).toBeOnTheScreen();
});

it('shows the difference in hours', async () => {
  await renderCheck([buildPayslip(WEEK, 24000, { paid_minutes: 480 })]);

  expect(await screen.findByText('1 h less')).toBeOnTheScreen();
});

it.each([
  [28500, 'Matches your estimate'],
  [28497, 'Matches your estimate, apart from rounding'],
  [30000, '$15.00 more than your estimate'],
  [20000, /No single amount explains the difference/],
])('describes a gross of %i cents', async (grossCents, expected) => {
  await renderCheck([buildPayslip(WEEK, grossCents)]);

  expect(await screen.findByText(expected)).toBeOnTheScreen();
});

it('changes only the edited figure of a payslip', async () => {
  const { store } = await renderCheck([buildPayslip(WEEK, 24000, { paid_minutes: 487 })]);

  await pressButton('Edit payslip');
  await fillField('Gross pay', '285');
  await submitForm('Compare with estimate');

  await screen.findByText('Matches your estimate');
  expect(await store.list('payslip')).toMatchObject([{ gross_cents: 28500, paid_minutes: 487 }]);
});

it('rejects a gross that is less than its parts', async () => {
  await renderCheck();

  await pressButton('Enter payslip');
  await fillField('Gross pay', '40');
  await fillField('Overtime', '45');
  await submitForm('Compare with estimate');

  expect(await screen.findByText(/can’t be less than overtime/)).toBeOnTheScreen();
});

it('deletes a payslip after confirmation', async () => {
  await renderCheck([buildPayslip(WEEK, 24000)]);

  await pressButton('Delete payslip');
  await pressButton('Delete');

  expect(await screen.findByText('Your estimate is $285.00')).toBeOnTheScreen();
});

it('steps to the previous pay period', async () => {
  await renderCheck();

  await pressButton('Previous pay period');

  expect(await screen.findByText('28 Dec – 3 Jan')).toBeOnTheScreen();
});

import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { ShiftDetailScreen } from './ShiftDetailScreen';
import { parseCents } from '../../domain/input';
import { getRosterShiftId } from '../../domain/recordIds';
import { USER_ID, buildDuty, buildManualShift, buildPattern } from '../../test/builders';
import { fillField, pressButton, pressRole } from '../../test/interactions';
import { renderScreen } from '../../test/renderScreen';

const MONDAY = '2027-01-11';
const HOLIDAY = '2027-01-26';
const shiftId = getRosterShiftId(USER_ID, MONDAY, 0);

function renderShift({ date = MONDAY, duty = '08:00-16:00', records, ...options } = {}) {
  return renderScreen(ShiftDetailScreen, {
    now: '2027-01-10T09:00:00+11:00',
    params: { shiftId: getRosterShiftId(USER_ID, date, 0), date },
    routes: {
      ShiftForm: null,
      RateForm: null,
      OfferSwap: null,
      CheckForm: null,
      IncidentForm: null,
    },
    records: { roster_pattern: [buildPattern([Array(7).fill(duty)])], ...records },
    ...options,
  });
}

function buildBrokenDuty() {
  const duty = buildDuty('05:07-18:35', { breaks: ['09:50-14:10'] });
  return { ...duty, breaks: [{ ...duty.breaks[0], outside_depot: true }] };
}

const buildStoredShift = (times, overrides) =>
  buildManualShift(MONDAY, times, { id: shiftId, source: 'roster', ...overrides });
const overtimeRecords = {
  shift: [buildStoredShift('08:00-16:00')],
  overtime_entry: [{ id: 'overtime', shift_id: shiftId, minutes: 20, multiplier: 1.5, note: '' }],
};

const findEstimate = (amount) => screen.findByLabelText(`Estimate: ${amount}, indicative only`);

it('shows amounts that sum to the estimate', async () => {
  await renderShift({
    rates: {
      base_rate_millicents: 4_981_842,
      meal_allowance_cents: 1672,
      broken_shift_allowance_cents: 905,
    },
    records: {
      ...overtimeRecords,
      shift: [buildStoredShift('05:07-18:35', { breaks: ['09:50-14:10'] })],
      allowance: [
        { id: 'allowance', shift_id: shiftId, name: 'Articulated bus', amount_cents: 1234 },
      ],
    },
  });

  const amounts = (await screen.findAllByText(/^\$[\d,.]+$/)).map((node) =>
    parseCents(node.props.children),
  );

  const estimate = amounts.pop();
  expect(amounts).toHaveLength(7);
  expect(amounts.reduce((total, amount) => total + amount)).toBe(estimate);
});

it('says when the shift is not on the roster', async () => {
  await renderShift({ records: { roster_pattern: [] } });

  expect(await screen.findByText('This shift isn’t on your roster')).toBeOnTheScreen();
});

it.each([
  ['Offer swap', 'OfferSwap'],
  ['Bus check', 'CheckForm'],
  ['Log incident', 'IncidentForm'],
  ['Edit times', 'ShiftForm'],
])('opens “%s” for the shift', async (label, name) => {
  const { navigation } = await renderShift();

  await pressButton(label);

  expect(navigation.getCurrentRoute()).toMatchObject({ name, params: { shiftId, date: MONDAY } });
});

it('offers no change to a swapped-out shift', async () => {
  await renderShift({
    records: { shift: [buildStoredShift('08:00-16:00', { status: 'swapped_out' })] },
  });

  await screen.findByText('Swapped out');

  expect(screen.queryByRole('button', { name: /Edit|Add|Remove|Restore|Move/ })).toBeNull();
});

it.each(['Undo', 'Restore shift'])('brings a removed shift back with “%s”', async (label) => {
  await renderShift();
  await pressButton('Remove shift');
  await screen.findByText('Removed');

  await pressButton(label);

  expect(await findEstimate('$240.00')).toBeOnTheScreen();
});

it('resets an edited shift to the roster', async () => {
  await renderShift({ records: { shift: [buildStoredShift('09:00-12:00')] } });

  await pressButton('Reset to roster');
  await pressButton('Use rostered shift');

  expect(await findEstimate('$240.00')).toBeOnTheScreen();
});

describe('overtime', () => {
  it('is added while offline', async () => {
    await renderShift({ isOnline: false });

    await pressButton('Add overtime');
    await fillField('Minutes', '30');
    await pressRole('radio', '× 2.0');
    await pressButton('Save overtime');

    expect(await findEstimate('$270.00')).toBeOnTheScreen();
  });

  it('is edited in place', async () => {
    await renderShift({ records: overtimeRecords });

    await pressButton(/^Overtime/);
    await fillField('Minutes', '40');
    await pressButton('Save overtime');

    expect(await findEstimate('$270.00')).toBeOnTheScreen();
  });

  it('comes back when its removal is undone', async () => {
    await renderShift({ records: overtimeRecords });
    await pressButton(/^Overtime/);
    await pressButton('Remove overtime');
    await findEstimate('$240.00');

    await pressButton('Undo');

    expect(await findEstimate('$255.00')).toBeOnTheScreen();
  });

  it('must be at least a minute', async () => {
    await renderShift();

    await pressButton('Add overtime');
    await fillField('Minutes', '0');
    await pressButton('Save overtime');

    expect(await screen.findByText('Enter minutes, like 25')).toBeOnTheScreen();
  });

  it('counts from the end of earlier overtime', async () => {
    await renderShift({ records: overtimeRecords });

    await pressButton('Add overtime');

    expect(await screen.findByText(/Enter only the time after 16:20/)).toBeOnTheScreen();
  });

  it('says that a sign-off moved later is already paid', async () => {
    await renderShift({ records: { shift: [buildStoredShift('08:00-16:45')] } });

    await pressButton('Add overtime');

    expect(await screen.findByText(/You moved sign-off 45 min later/)).toBeOnTheScreen();
  });

  it('asks before discarding what was typed', async () => {
    await renderShift();
    await pressButton('Add overtime');
    await fillField('Minutes', '30');

    await pressButton('Close');

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });
});

describe('allowances', () => {
  it('adds a named one', async () => {
    await renderShift();

    await pressButton('Add allowance');
    await fillField('Name', 'Articulated bus');
    await fillField('Amount', '12.5');
    await pressButton('Save allowance');

    expect(await findEstimate('$252.50')).toBeOnTheScreen();
  });

  it('links an unset meal allowance to the rates', async () => {
    const { navigation } = await renderShift({ duty: buildBrokenDuty() });

    await pressButton(/^Meal allowance/);
    fireEvent.press(await screen.findByLabelText('Set amount'));

    expect(navigation.getCurrentRoute()).toMatchObject({
      name: 'RateForm',
      params: { focusField: 'meal_allowance_cents' },
    });
  });

  it('removes and restores the broken shift allowance', async () => {
    await renderShift({ duty: buildBrokenDuty(), rates: { broken_shift_allowance_cents: 1000 } });
    await pressButton(/^Broken shift allowance/);
    await pressButton('Remove from this shift');
    await findEstimate('$280.17');

    await pressButton(/^Broken shift allowance/);
    await pressButton('Restore allowance');

    expect(await findEstimate('$290.17')).toBeOnTheScreen();
  });
});

describe('a shift on a public holiday', () => {
  it('asks nothing when it ends before an evening holiday starts', async () => {
    await renderShift({ date: '2027-12-24', rates: { holiday_state: 'QLD' } });

    await findEstimate('$240.00');

    expect(screen.queryByText('Working as rostered')).toBeNull();
  });

  it('records “Working as rostered”', async () => {
    const { store } = await renderShift({ date: HOLIDAY });

    await pressButton('Working as rostered');

    await waitFor(() => expect(screen.queryByText('Different times')).toBeNull());
    expect(await store.list('shift')).toMatchObject([{ holiday_confirmed: true, edited: false }]);
  });

  it.each([
    ['full_time', 480],
    ['casual', 0],
  ])(
    'records “Not working” for a %s driver as %i paid minutes',
    async (employment, paid_minutes) => {
      const { store } = await renderShift({ date: HOLIDAY, rates: { employment } });

      await pressButton(/^Not working/);

      await screen.findByText('Public holiday leave replaces this shift.');
      expect(await store.list('leave_entry')).toMatchObject([{ date: HOLIDAY, paid_minutes }]);
    },
  );
});

it('keeps a note that syncs while the overtime sheet is open', async () => {
  const { store } = await renderShift({ records: overtimeRecords });
  await pressButton(/^Overtime/);
  const syncedEntry = { ...overtimeRecords.overtime_entry[0], note: 'Late running' };
  await act(() => store.write((writer) => writer.cache('overtime_entry', [syncedEntry])));

  await fillField('Minutes', '30');
  await pressButton('Save overtime');

  await waitFor(async () =>
    expect(await store.list('overtime_entry')).toMatchObject([
      { minutes: 30, note: 'Late running' },
    ]),
  );
});

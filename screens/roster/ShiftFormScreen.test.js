import { act, screen, waitFor } from '@testing-library/react-native';

import { ShiftFormScreen } from './ShiftFormScreen';
import { buildManualShift } from '../../test/builders';
import {
  fillField,
  pressButton,
  pressRole,
  setSwitch,
  waitForClose,
} from '../../test/interactions';
import { renderScreen } from '../../test/renderScreen';

const mondayShift = buildManualShift('2027-01-11', '18:00-23:00', { routes: '431' });

const renderForm = (params, records) =>
  renderScreen(ShiftFormScreen, {
    now: '2027-01-11T09:00:00+11:00',
    params,
    rates: { employment: 'casual' },
    records: { shift: [mondayShift], ...records },
  });

async function enterTimes(signOn, signOff) {
  await fillField('Sign on', signOn);
  await fillField('Sign off', signOff);
}

describe('adding', () => {
  it('previews the pay', async () => {
    await renderForm({ date: '2027-01-13' });

    await enterTimes('800', '1200');

    expect(await screen.findByText('$156.00')).toBeOnTheScreen();
  });

  it('refuses a shift longer than 16 hours', async () => {
    await renderForm({ date: '2027-01-13' });

    await enterTimes('500', '2101');
    await pressButton('Save shift');

    expect(await screen.findByText('A shift can’t be longer than 16 hours')).toBeOnTheScreen();
  });

  it('refuses an overlap and keeps what was typed', async () => {
    const { store } = await renderForm();

    await enterTimes('1400', '1830');
    await pressButton('Save shift');

    await waitFor(() => expect(screen.getByRole('button', { name: 'Save shift' })).toBeEnabled());
    expect(
      await screen.findByText('This overlaps your shift on Mon 11 Jan, 18:00 – 23:00.'),
    ).toBeOnTheScreen();
    expect(screen.getByDisplayValue('1830')).toBeOnTheScreen();
    expect(await store.list('shift')).toHaveLength(1);
  });

  it('shows a rest warning', async () => {
    await renderForm({ date: '2027-01-12' });

    await enterTimes('700', '1100');

    expect(await screen.findByText(/Only 8 h rest between shifts/)).toBeOnTheScreen();
  });

  it('repeats a recent shift on chosen dates', async () => {
    const { store, navigation } = await renderForm({ date: '2027-01-12' });

    await pressRole('radio', '18:00–23:00 · 431');
    await pressButton('Repeat on these dates');
    await pressRole('checkbox', 'Thu 14 Jan');
    await pressButton('Save 2 shifts');

    await waitForClose(navigation);
    expect(await store.list('shift', { from: '2027-01-12' })).toMatchObject([
      { sign_on: '2027-01-12T18:00', routes: ['431'] },
      { sign_on: '2027-01-14T18:00', routes: ['431'] },
    ]);
  });
});

describe('editing a shift that another phone changes while the form is open', () => {
  async function renderAndPull(changes) {
    const context = await renderForm({ shiftId: mondayShift.id });
    await screen.findByDisplayValue('18:00');
    await act(() =>
      context.store.write((writer) => writer.cache('shift', [{ ...mondayShift, ...changes }])),
    );
    return context;
  }

  it('keeps its routes when the times are edited', async () => {
    const { store, navigation } = await renderAndPull({ routes: ['370'] });

    await enterTimes('1700', '2300');
    await pressButton('Save shift');

    await waitForClose(navigation);
    expect(await store.list('shift')).toMatchObject([
      { sign_on: '2027-01-11T17:00', routes: ['370'] },
    ]);
  });

  it('saves both times as shown when one of them is edited', async () => {
    const { store, navigation } = await renderAndPull({ sign_on: '2027-01-11T22:00' });

    await fillField('Sign off', '2100');
    await pressButton('Save shift');

    await waitForClose(navigation);
    expect(await store.list('shift')).toMatchObject([
      { sign_on: '2027-01-11T18:00', sign_off: '2027-01-11T21:00' },
    ]);
  });
});

describe('editing a shift with overtime to a later sign-off', () => {
  const overtime_entry = [
    { id: 'overtime', shift_id: mondayShift.id, minutes: 45, multiplier: 1.5, note: '' },
  ];

  it('takes the covered minutes off the overtime', async () => {
    const { store, navigation } = await renderForm({ shiftId: mondayShift.id }, { overtime_entry });

    await enterTimes('1800', '2330');
    await pressButton('Save shift');

    await waitForClose(navigation);
    expect(await store.list('overtime_entry')).toMatchObject([{ minutes: 15 }]);
  });

  it('keeps the overtime when the driver says so', async () => {
    const { store, navigation } = await renderForm({ shiftId: mondayShift.id }, { overtime_entry });

    await enterTimes('1800', '2330');
    await setSwitch('Take 30 min off my overtime', false);
    await pressButton('Save shift');

    await waitForClose(navigation);
    expect(await store.list('overtime_entry')).toMatchObject([{ minutes: 45 }]);
  });
});

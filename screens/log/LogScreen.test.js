import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { InterruptedFormOpener } from './InterruptedFormOpener';
import { LogScreen } from './LogScreen';
import { ShiftLogSection } from './ShiftLogSection';
import { buildManualShift } from '../../test/builders';
import { buildCheck, buildFault, buildIncident } from '../../test/logBuilders';
import { renderScreen } from '../../test/renderScreen';

const listTexts = async (pattern) =>
  (await screen.findAllByText(pattern)).map((element) => element.children.join(''));

describe('LogScreen', () => {
  it('says what to do when there are no checks', async () => {
    await renderScreen(LogScreen);

    expect(await screen.findByText('No bus checks yet')).toBeOnTheScreen();
  });

  it('lists incidents newest first, whatever the format of their instants', async () => {
    const incidents = [
      buildIncident({ type: 'fare', occurred_at: '2027-01-25T09:00:00+11:00' }),
      buildIncident({ type: 'passenger', occurred_at: '2027-01-24T23:00:00.000Z' }),
    ];
    await renderScreen(LogScreen, { records: { incident: incidents } });

    fireEvent.press(await screen.findByRole('tab', { name: 'Incidents' }));

    expect(await listTexts(/^(Fare|Passenger) incident$/)).toEqual([
      'Passenger incident',
      'Fare incident',
    ]);
  });

  it('shows the admin’s update on a check with a fault', async () => {
    const check = buildCheck({ failedItems: ['mirrors'] });
    const update = { status: 'resolved', admin_note: 'Replaced.', updated_at: check.created_at };

    await renderScreen(LogScreen, {
      records: { bus_check: [check], fault: [buildFault(check, update)] },
    });

    expect(await screen.findByText('Mirrors: Replaced.')).toBeOnTheScreen();
  });

  it('opens a check', async () => {
    const check = buildCheck();
    const { navigation } = await renderScreen(LogScreen, {
      records: { bus_check: [check] },
      routes: { CheckDetail: null },
    });

    fireEvent.press(await screen.findByText('Bus 2847'));

    expect(navigation.getCurrentRoute().params).toEqual({ checkId: check.id });
  });

  it('offers to continue an unfinished incident', async () => {
    const { navigation } = await renderScreen(LogScreen, {
      prepare: ({ store }) => store.setValue('incident_draft', { values: {} }),
      routes: { IncidentForm: null },
    });

    fireEvent.press(await screen.findByRole('button', { name: 'Continue' }));

    expect(navigation.getCurrentRoute().name).toBe('IncidentForm');
  });
});

describe('ShiftLogSection', () => {
  it('lists only the checks and incidents of its shift', async () => {
    const shift = buildManualShift('2027-01-25', '04:00-12:00');
    const records = {
      bus_check: [buildCheck({ shift_id: shift.id, bus_no: '3102' }), buildCheck()],
      incident: [buildIncident({ shift_id: shift.id }), buildIncident({ type: 'fare' })],
    };

    await renderScreen(() => <ShiftLogSection shift={shift} />, { records });

    expect(await listTexts(/^Bus \d+$| incident$/)).toEqual(['Bus 3102', 'Traffic incident']);
  });
});

describe('InterruptedFormOpener', () => {
  it('reopens the form whose camera was open', async () => {
    const { navigation } = await renderScreen(InterruptedFormOpener, {
      prepare: ({ store }) => store.setValue('photo_picker_target', { target: 'check_draft' }),
      routes: { CheckForm: null },
    });

    await waitFor(() => expect(navigation.getCurrentRoute().name).toBe('CheckForm'));
  });
});

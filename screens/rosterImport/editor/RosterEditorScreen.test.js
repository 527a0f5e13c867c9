import { screen, waitFor } from '@testing-library/react-native';
import range from 'lodash/range';

import { RosterEditorScreen } from './RosterEditorScreen';
import { ROSTER_DRAFT_KEY } from '../../../services/rostersDraft.service';
import { fillField, pressButton, pressRole } from '../../../test/interactions';
import {
  UNREADABLE_SIGN_OFF,
  buildImportDraft,
  buildRotatingResult,
} from '../../../test/parseResults';
import { renderScreen } from '../../../test/renderScreen';
import { buildSampleRoster } from '../../../test/sampleRoster';
import { ROSTER_IMPORT_ROUTES } from '../routes';

const WEEK = Array(7).fill('06:00-14:00');
const DOUBTFUL_WEEK = [...WEEK.slice(0, 4), UNREADABLE_SIGN_OFF, null, null];

const findRow = (name) => screen.findByRole('button', { name });

const renderEditor = (options) =>
  renderScreen(RosterEditorScreen, {
    now: '2027-01-11T00:00:00Z',
    routes: ROSTER_IMPORT_ROUTES,
    ...options,
  });

const renderImportedLines = (lines, settings) =>
  renderEditor({
    params: { isResuming: true },
    prepare: ({ store }) =>
      store.setValue(ROSTER_DRAFT_KEY, buildImportDraft(buildRotatingResult([lines]), settings)),
  });

async function typeMonday(signOn = '530', signOff = '13.45') {
  await pressButton('Monday: Not entered');
  await fillField('Sign on', signOn);
  await fillField('Sign off', signOff);
}

describe('typing lines', () => {
  it('copies a day to the days that are ticked', async () => {
    await renderEditor();
    await typeMonday();

    await pressRole('checkbox', 'Copy to Thursday');
    await pressButton('Save day');

    expect(await findRow('Thursday: on 05:30, off 13:45')).toBeOnTheScreen();
  });

  it('moves to the next day and offers the times just typed', async () => {
    await renderEditor();
    await typeMonday();

    await pressButton('Save and go to next');
    await screen.findByText('Line 1 · Tuesday');
    await pressButton('05:30 – 13:45');
    await pressButton('Save day');

    expect(await findRow('Tuesday: on 05:30, off 13:45')).toBeOnTheScreen();
  });

  it('enters a day code without times', async () => {
    await renderEditor();
    await pressButton('Friday: Not entered');

    await pressRole('radio', 'ADO');
    await pressButton('Save day');

    expect(await findRow('Friday: ADO')).toBeOnTheScreen();
  });

  it('refuses a shift over 16 hours', async () => {
    await renderEditor();
    await typeMonday('400', '2100');

    await pressButton('Save day');

    expect(await screen.findByText('A shift can’t be longer than 16 hours')).toBeOnTheScreen();
  });

  it('copies the previous line into a blank one', async () => {
    await renderImportedLines({ 1: WEEK }, { line_count: '2', my_line: '2' });

    await pressButton('Copy a line');
    await pressButton('Copy into line 2');

    expect(await findRow('Sunday: on 06:00, off 14:00')).toBeOnTheScreen();
  });

  it('switches to 14-day lines from Sunday', async () => {
    await renderEditor();
    await pressButton(/7-day lines from Monday/);

    await pressRole('radio', '14 days');
    await pressRole('radio', 'Sunday');
    await pressButton('Done');

    await findRow('Saturday, week 2: Not entered');
    const [firstRow] = screen.getAllByRole('button', { name: /: Not entered/ });
    expect(firstRow).toHaveAccessibleName('Sunday, week 1: Not entered');
  });

  it('refuses to save a roster with no days', async () => {
    await renderEditor();

    await pressButton('Preview and save');

    expect(await screen.findByText('Tap a day to enter it first.')).toBeOnTheScreen();
  });

  it('stores the draft as it is typed', async () => {
    const { store } = await renderEditor();

    await fillField('Roster name', 'Winter');

    await waitFor(async () =>
      expect(await store.getValue(ROSTER_DRAFT_KEY)).toMatchObject({
        settings: { name: 'Winter' },
      }),
    );
  });

  it('asks before leaving, and discards the draft on request', async () => {
    const { store, navigation } = await renderImportedLines({ 1: WEEK });
    await findRow(/^Monday/);

    await pressButton('Back');
    await pressButton('Discard');

    await waitFor(() => expect(navigation.getCurrentRoute().name).toBe('Home'));
    expect(await store.getValue(ROSTER_DRAFT_KEY)).toBeNull();
  });
});

describe('checking an import', () => {
  it('jumps to a day that needs review and shows its printed text', async () => {
    await renderImportedLines({ 1: WEEK, 2: DOUBTFUL_WEEK });

    await pressButton('Check next');

    expect(await screen.findByText('Line 2 · Friday')).toBeOnTheScreen();
    expect(screen.getByText('1451 16:20 0O48 M30')).toBeOnTheScreen();
  });

  it('moves to the next day that needs review after one is corrected', async () => {
    await renderImportedLines({ 1: DOUBTFUL_WEEK, 2: WEEK, 3: DOUBTFUL_WEEK });
    await pressButton('Check next');

    await fillField('Sign off', '0048');
    await pressButton('Save and go to next');

    expect(await screen.findByText('Line 3 · Friday')).toBeOnTheScreen();
  });

  it('stops before saving while a day needs review', async () => {
    await renderImportedLines({ 1: DOUBTFUL_WEEK });

    await pressButton('Preview and save');

    expect(await screen.findByText('1 day still needs checking')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Save roster' })).toBeNull();
  });

  it('refuses a line that the roster lacks', async () => {
    await renderImportedLines({ 201: WEEK, 202: WEEK }, { my_line: '2' });

    await pressButton('Preview and save');

    expect(await screen.findByText('Enter 201 to 202')).toBeOnTheScreen();
  });

  it('warns that a lower line count leaves lines out', async () => {
    await renderImportedLines({ 1: WEEK, 2: WEEK, 3: WEEK });

    await fillField('Lines', '2');

    expect(await screen.findByText('1 line after line 2 will be left out.')).toBeOnTheScreen();
  });

  it('renders only a window of 500 lines', async () => {
    await renderImportedLines(Object.fromEntries(range(1, 501).map((label) => [label, WEEK])));

    await fillField('My line', '500');

    expect(await screen.findByRole('heading', { name: 'Line 500' })).toBeOnTheScreen();
    expect(screen.getAllByRole('radio').length).toBeLessThan(50);
  });
});

describe('editing a saved roster', () => {
  const pattern = buildSampleRoster({ line_count: 5 });
  const renderPattern = (params) =>
    renderEditor({
      records: { roster_pattern: [pattern] },
      params: { patternId: pattern.id, ...params },
    });

  it('keeps the rotation when the start date changes', async () => {
    await renderPattern();

    await pressButton(/^From,/);
    await fillField('Date (YYYY-MM-DD)', '2027-01-27');
    await pressButton('Done');

    await waitFor(() => expect(screen.getByLabelText('My line')).toHaveDisplayValue('4'));
  });

  it('fills a line that was not entered from the start of the roster', async () => {
    await renderPattern({ lineNumber: 5 });

    expect(await screen.findByRole('heading', { name: 'Line 5' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'From, Mon 4 Jan 2027' })).toBeOnTheScreen();
  });

  it('says so when the roster has been deleted', async () => {
    await renderPattern({ patternId: 'deleted' });

    expect(await screen.findByText('This roster is no longer here')).toBeOnTheScreen();
  });
});

import { screen } from '@testing-library/react-native';

import { RosterListScreen } from './RosterListScreen';
import { createEmptyDraft } from '../../../domain/rosterDraft';
import { ROSTER_DRAFT_KEY } from '../../../services/rostersDraft.service';
import { fillField, pressButton } from '../../../test/interactions';
import { renderScreen } from '../../../test/renderScreen';
import { buildSampleRoster } from '../../../test/sampleRoster';
import { ROSTER_IMPORT_ROUTES } from '../routes';

const renderList = (options) =>
  renderScreen(RosterListScreen, {
    now: '2027-01-25T00:00:00Z',
    routes: ROSTER_IMPORT_ROUTES,
    ...options,
  });

const renderTermRoster = () => renderList({ records: { roster_pattern: [buildSampleRoster()] } });

it('says what to do when there is no roster', async () => {
  await renderList();

  expect(await screen.findByText('No roster lines yet')).toBeOnTheScreen();
});

it('marks the roster in effect with the driver’s line', async () => {
  await renderTermRoster();

  expect(await screen.findByText('In effect')).toBeOnTheScreen();
  expect(screen.getByText(/You’re on line 4/)).toBeOnTheScreen();
});

it('offers to continue an unsaved roster', async () => {
  await renderList({
    prepare: ({ store }) => store.setValue(ROSTER_DRAFT_KEY, createEmptyDraft('2027-01-25')),
  });

  await pressButton('Continue');

  expect(await screen.findByText('Enter your roster')).toBeOnTheScreen();
});

describe('a saved roster', () => {
  async function openTermRoster() {
    const context = await renderTermRoster();
    await pressButton(/Term roster/);
    return context;
  }

  it('opens on the driver’s line', async () => {
    await openTermRoster();

    expect(await screen.findByLabelText(/^Friday: on 16:20, off 00:48/)).toBeOnTheScreen();
  });

  it('shows its last day once it is ended', async () => {
    await openTermRoster();

    await pressButton('End');
    await pressButton('End roster');

    expect(await screen.findByText('Mon 4 Jan 2027 to Mon 25 Jan 2027')).toBeOnTheScreen();
  });

  it('is edited as a new version from today', async () => {
    const { store } = await openTermRoster();

    await pressButton('Edit');
    await pressButton(/^Monday: on 05:12/);
    await fillField('Sign on', '500');
    await pressButton('Save day');
    await pressButton('Preview and save');
    await pressButton('Save roster');

    await screen.findByText('Roster saved');
    const [original, version] = await store.list('roster_pattern');
    expect(version).toMatchObject({
      roster_id: original.roster_id,
      effective_from: '2027-01-25',
      anchor_line: 4,
    });
    expect(version.lines[21].sign_on_minutes).toBe(300);
  });

  it('is deleted after confirmation', async () => {
    await openTermRoster();

    await pressButton('Delete');
    await pressButton('Delete roster');

    expect(await screen.findByText('No roster lines yet')).toBeOnTheScreen();
  });

  it('is used again as a separate roster', async () => {
    const { store } = await openTermRoster();

    await pressButton('Use again');
    await fillField('My line', '1');
    await pressButton('Preview and save');
    await pressButton('Save roster');

    await screen.findByText('Roster saved');
    const [original, copy] = await store.list('roster_pattern');
    expect(copy.roster_id).not.toBe(original.roster_id);
    expect(copy).toMatchObject({ effective_from: '2027-01-25', anchor_line: 1 });
  });
});

import { screen, waitFor } from '@testing-library/react-native';

import { RosterReviewScreen } from './RosterReviewScreen';
import { getRosterShiftId } from '../../../domain/recordIds';
import { ROSTER_DRAFT_KEY } from '../../../services/rostersDraft.service';
import { USER_ID, buildManualShift, buildPattern } from '../../../test/builders';
import { pressButton, pressRole } from '../../../test/interactions';
import { buildImportDraft, buildRotatingResult } from '../../../test/parseResults';
import { renderScreen } from '../../../test/renderScreen';

const WEEK = Array(7).fill('06:00-14:00');
const draft = buildImportDraft(buildRotatingResult([{ 1: WEEK, 2: [null, ...WEEK.slice(1)] }]), {
  my_line: '1',
});
const editedShift = buildManualShift('2027-01-13', '07:00-12:00', {
  id: getRosterShiftId(USER_ID, '2027-01-13', 0),
  source: 'roster',
  edited: true,
});

const renderReview = (records) =>
  renderScreen(RosterReviewScreen, {
    now: '2027-01-11T00:00:00Z',
    records,
    prepare: ({ store }) => store.setValue(ROSTER_DRAFT_KEY, draft),
  });

it('shows the first two weeks with their dates', async () => {
  await renderReview();

  expect(await screen.findByLabelText('Mon 11 Jan: 06:00 – 14:00')).toBeOnTheScreen();
  expect(screen.getByLabelText('Mon 18 Jan: RDO')).toBeOnTheScreen();
  expect(screen.getByLabelText('Sun 24 Jan: 06:00 – 14:00')).toBeOnTheScreen();
});

it('lists the coming days that change', async () => {
  await renderReview({ roster_pattern: [buildPattern([WEEK])] });

  expect(await screen.findByText('4 coming days change')).toBeOnTheScreen();
  expect(screen.getAllByText('Was 06:00 – 14:00')).toHaveLength(4);
});

it('preselects "Keep mine" for an edited shift', async () => {
  await renderReview({ shift: [editedShift] });

  expect(await screen.findByRole('radio', { name: /Keep mine/ })).toBeChecked();
});

it('replaces an edited shift after "Use new roster"', async () => {
  const { store } = await renderReview({ shift: [editedShift] });

  await pressRole('radio', /Use new roster/);
  await pressButton('Save roster');

  await screen.findByText('Roster saved');
  expect(await store.list('shift')).toMatchObject([{ sign_on: '2027-01-13T06:00' }]);
});

it('clears the draft and returns Home after saving', async () => {
  const { store, navigation } = await renderReview();

  await pressButton('Save roster');

  await waitFor(() => expect(navigation.getCurrentRoute().name).toBe('Home'));
  expect(await store.getValue(ROSTER_DRAFT_KEY)).toBeNull();
});

it('keeps the draft and says so when the save fails', async () => {
  const { store } = await renderReview();
  jest.spyOn(store, 'write').mockRejectedValue(new Error('database or disk is full'));

  await pressButton('Save roster');

  expect(await screen.findByText('Something went wrong. Try again.')).toBeOnTheScreen();
  expect(await store.getValue(ROSTER_DRAFT_KEY)).toEqual(draft);
});

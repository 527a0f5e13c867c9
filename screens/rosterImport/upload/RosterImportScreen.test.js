import { screen, waitFor } from '@testing-library/react-native';

import { RosterImportScreen } from './RosterImportScreen';
import { ROSTER_DRAFT_KEY } from '../../../services/rostersDraft.service';
import { pressButton } from '../../../test/interactions';
import { buildImportDraft, buildRotatingResult } from '../../../test/parseResults';
import { renderScreen } from '../../../test/renderScreen';
import { ROSTER_IMPORT_ROUTES } from '../routes';

const WEEK = Array(7).fill('06:00-14:00');
const PDF = { name: 'February roster.pdf', size: 2048, formPart: 'roster' };
const QUEUED = { id: 'import-1', status: 'queued', parsed_page_count: 0, page_count: null };
const RESULT = buildRotatingResult([{ 1: WEEK, 2: WEEK }]);

/** `getImport()` returns the fields that each poll of the import answers with. */
const renderImport = ({ files = [PDF], getImport, ...options } = {}) =>
  renderScreen(RosterImportScreen, {
    now: '2027-01-11T00:00:00Z',
    routes: ROSTER_IMPORT_ROUTES,
    device: { documentPicker: { pickPdfs: async () => files } },
    mockServer: (server) => {
      server.onPost('/roster/parse').reply(202, QUEUED);
      server.onGet('/roster/parse/import-1').reply(() => [200, { ...QUEUED, ...getImport?.() }]);
    },
    ...options,
  });

const listUploads = (server) => server.history.post.filter(({ url }) => url === '/roster/parse');

it('opens the preview of a parsed roster', async () => {
  await renderImport({ getImport: () => ({ status: 'succeeded', result: RESULT }) });

  await pressButton('Choose PDF');

  expect(await screen.findByText('Check your roster')).toBeOnTheScreen();
  expect(screen.getByText(/2 lines · 14 shifts/)).toBeOnTheScreen();
});

it('uploads every picked file in one request', async () => {
  const { server } = await renderImport({ files: [PDF, { ...PDF, formPart: 'duties' }] });

  await pressButton('Choose PDF');

  await screen.findByText('Waiting to be read');
  expect(listUploads(server)[0].data.getAll('files')).toEqual(['roster', 'duties']);
});

it('shows which page is being read', async () => {
  await renderImport({
    getImport: () => ({ status: 'parsing', parsed_page_count: 2, page_count: 6 }),
  });

  await pressButton('Choose PDF');

  expect(await screen.findByText('Reading page 3 of 6')).toBeOnTheScreen();
});

it('returns to the start when the driver cancels', async () => {
  await renderImport();
  await pressButton('Choose PDF');

  await pressButton('Cancel');

  expect(await screen.findByRole('button', { name: 'Choose PDF' })).toBeOnTheScreen();
});

it('previews only the rotation that the driver chooses', async () => {
  const result = buildRotatingResult([{ 1: WEEK }, { 201: WEEK, 202: WEEK }]);
  await renderImport({ getImport: () => ({ status: 'succeeded', result }) });
  await pressButton('Choose PDF');

  await pressButton(/Lines 201 to 202/);

  expect(await screen.findByRole('radio', { name: 'Line 202' })).toBeOnTheScreen();
  expect(screen.queryByRole('radio', { name: 'Line 1' })).toBeNull();
});

it('opens the empty editor with the cause when the PDF is unreadable', async () => {
  await renderImport({ getImport: () => ({ status: 'failed', error_code: 'password_protected' }) });

  await pressButton('Choose PDF');

  expect(await screen.findByText("Couldn't read this PDF; add lines manually")).toBeOnTheScreen();
  expect(screen.getByText(/It needs a password/)).toBeOnTheScreen();
  expect(screen.getAllByText('Not entered')).toHaveLength(7);
});

it('refuses files over 20 MB without uploading them', async () => {
  const { server } = await renderImport({ files: [{ ...PDF, size: 21 * 1024 * 1024 }] });

  await pressButton('Choose PDF');

  expect(await screen.findByText(/The limit is 20 MB/)).toBeOnTheScreen();
  expect(listUploads(server)).toEqual([]);
});

it('retries a timed-out import without uploading it again', async () => {
  const getImport = jest.fn();
  const { server } = await renderImport({ getImport });
  await pressButton('Choose PDF');
  await screen.findByText('Waiting to be read');
  jest.setSystemTime(new Date('2027-01-11T00:01:01Z'));
  await screen.findByText('This is taking too long');
  getImport.mockReturnValue({ status: 'succeeded', result: RESULT });

  await pressButton('Try again');

  expect(await screen.findByText('Check your roster')).toBeOnTheScreen();
  expect(listUploads(server)).toHaveLength(1);
});

it('offers a retry when the server is unreachable', async () => {
  await renderImport({ mockServer: undefined });

  await pressButton('Choose PDF');

  expect(await screen.findByText('This needs a connection')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Try again' })).toBeOnTheScreen();
});

it('offers only typing while offline', async () => {
  await renderImport({ isOnline: false });

  expect(await screen.findByRole('button', { name: 'Choose PDF' })).toBeDisabled();
  expect(screen.getByRole('button', { name: 'Type my lines instead' })).toBeEnabled();
});

describe('with an unsaved roster', () => {
  const prepare = ({ store }) => store.setValue(ROSTER_DRAFT_KEY, buildImportDraft(RESULT));

  it('continues with it', async () => {
    await renderImport({ prepare });

    await pressButton('Continue with it');

    expect(await screen.findByText(/2 lines · 14 shifts/)).toBeOnTheScreen();
  });

  it('discards it after confirmation', async () => {
    const { store } = await renderImport({ prepare });

    await pressButton('Discard it and start again');
    await pressButton('Discard');

    await waitFor(async () => expect(await store.getValue(ROSTER_DRAFT_KEY)).toBeNull());
    expect(await screen.findByRole('button', { name: 'Choose PDF' })).toBeOnTheScreen();
  });
});

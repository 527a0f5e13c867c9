import { recoverFromEpochChange } from './epochRecovery';
import { discardUpload, listUploads } from './outboxReview';
import { createTestAccount } from '../test/account';
import { buildIncident } from '../test/logBuilders';
import { createPhotoFiles } from '../test/photoFiles';

const PHOTO_MISSING = { code: 'photo_missing', message: 'A photo is missing.' };

/** A server that, like the real one, refuses an incident unless it has all of its photos. */
function createServerState({ refusedPhotoId } = {}) {
  const state = { photoIds: new Set(), incidents: [], isPushReachable: true };

  function applyMutation({ id, record_id, fields }) {
    if (!fields.photo_ids.every((photoId) => state.photoIds.has(photoId))) {
      return { id, status: 'refused', error: PHOTO_MISSING };
    }
    state.incidents.push({ ...fields, id: record_id });
    return { id, status: 'applied' };
  }

  state.mockServer = (server) => {
    server.onPost('/photos').reply(({ data }) => {
      const [id] = data.getAll('id');
      if (id === refusedPhotoId) return [415, { code: 'not_an_image', message: 'Not a photo.' }];
      state.photoIds.add(id);
      return [200, { id, width: 1600, height: 1200 }];
    });
    server.onPost('/sync/push').reply(({ data }) => {
      if (!state.isPushReachable) return [503];
      const results = JSON.parse(data).mutations.map(applyMutation);
      const changes = state.incidents.map((record) => ({
        record_type: 'incident',
        record_id: record.id,
        version: 1,
        record,
      }));
      return [200, { results, changes }];
    });
  };
  return state;
}

async function queueIncident({ mockServer }) {
  const photoFiles = createPhotoFiles({ first: 'first image', second: 'second image' });
  const { account, store } = await createTestAccount({ device: { photoFiles }, mockServer });
  await store.write(async (writer) => {
    await writer.create('photo', { id: 'first' });
    await writer.create('photo', { id: 'second' });
    await writer.create('incident', buildIncident({ photo_ids: ['first', 'second'] }));
  });
  await account.sync.synchronize();
  return { account, store, photoFiles };
}

const listSentPhotoIds = (state) => state.incidents.map((incident) => incident.photo_ids);

async function discardRefusedUpload({ store, sync }) {
  await discardUpload(
    store,
    (await listUploads(store)).find((upload) => upload.error_message),
  );
  await sync.synchronize();
}

it('sends an incident after its photos', async () => {
  const state = createServerState();

  await queueIncident(state);

  expect(listSentPhotoIds(state)).toEqual([['first', 'second']]);
});

it('holds an incident while one of its photos is refused', async () => {
  const state = createServerState({ refusedPhotoId: 'first' });

  await queueIncident(state);

  expect(state.incidents).toEqual([]);
});

it('sends an incident without a photo that the driver discarded', async () => {
  const state = createServerState({ refusedPhotoId: 'first' });
  const { account } = await queueIncident(state);

  await discardRefusedUpload(account);

  expect(listSentPhotoIds(state)).toEqual([['second']]);
});

it('deletes the file of a photo that the driver discarded', async () => {
  const { account, photoFiles } = await queueIncident(
    createServerState({ refusedPhotoId: 'first' }),
  );

  await discardRefusedUpload(account);

  expect([...photoFiles.files.keys()]).toEqual(['second']);
});

it('uploads an incident and its photos again after a backup is restored', async () => {
  const state = createServerState();
  const { account } = await queueIncident(state);
  state.photoIds.clear();
  state.incidents.length = 0;

  await recoverFromEpochChange(account, { restored_version: 0, cursor: null });
  await account.sync.synchronize();

  expect(listSentPhotoIds(state)).toEqual([['first', 'second']]);
});

describe('after the server purged the photos of an incident that was never pushed', () => {
  async function queueAndPurge() {
    const state = Object.assign(createServerState(), { isPushReachable: false });
    const context = await queueIncident(state);
    state.photoIds.clear();
    state.isPushReachable = true;
    return { state, ...context };
  }

  it('uploads the photos again and sends the incident', async () => {
    const { state, account } = await queueAndPurge();

    await account.sync.synchronize();

    expect(listSentPhotoIds(state)).toEqual([['first', 'second']]);
  });

  it('lets the driver discard a photo whose file is also gone', async () => {
    const { state, account, photoFiles } = await queueAndPurge();
    photoFiles.files.delete('second');
    await account.sync.synchronize();

    await discardRefusedUpload(account);

    expect(listSentPhotoIds(state)).toEqual([['first']]);
  });
});

import { deletePhotoFiles, loadPhotoDataUri, pickPhotos } from './photos.service';
import { createTestAccount } from '../test/account';
import { createCamera, createPhotoFiles } from '../test/photoFiles';

const servePhoto = (server) =>
  server.onGet('/photos/remote').reply(() => [200, new Uint8Array([97, 98, 99]).buffer]);

it('reads a photo on this phone without a request', async () => {
  const device = { photoFiles: createPhotoFiles({ own: 'abc' }) };
  const { account } = await createTestAccount({ device });

  expect(await loadPhotoDataUri(account, 'own')).toBe('data:image/jpeg;base64,YWJj');
});

it('downloads a photo once, with the token', async () => {
  const device = { photoFiles: createPhotoFiles() };
  const { account, server } = await createTestAccount({ device, mockServer: servePhoto });

  await loadPhotoDataUri(account, 'remote');
  const dataUri = await loadPhotoDataUri(account, 'remote');

  expect(dataUri).toBe('data:image/jpeg;base64,YWJj');
  expect(server.history.get.map(({ headers }) => headers.Authorization)).toEqual([
    'Bearer test-token',
  ]);
});

it('keeps no more photos than were asked for', async () => {
  const camera = createCamera({ pickFromLibrary: async () => ['1.jpg', '2.jpg', '3.jpg'] });
  const device = { camera, photoFiles: createPhotoFiles() };
  const { account } = await createTestAccount({ device });

  const { photos } = await pickPhotos(account, { source: 'library', target: 'form', maxCount: 2 });

  expect(photos).toHaveLength(2);
});

it('never deletes the file of a queued photo', async () => {
  const photoFiles = createPhotoFiles({ queued: 'a', picked: 'b' });
  const { account, store } = await createTestAccount({ device: { photoFiles } });
  await store.write((writer) => writer.create('photo', { id: 'queued' }));

  await deletePhotoFiles(account, [{ id: 'queued' }, { id: 'picked' }]);

  expect([...photoFiles.files.keys()]).toEqual(['queued']);
});

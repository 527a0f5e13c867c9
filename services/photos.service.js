import { useQuery } from '@tanstack/react-query';
import { useCallback } from 'react';

import { UserError } from '../api/errors';
import { useAccount } from '../context/AccountContext';
import { PHOTO_TRANSFER_TIMEOUT_MS } from '../sync/photoUpload';

/** Names the form that opened the camera or library, while it is open. */
const PICKER_TARGET_KEY = 'photo_picker_target';

/** @typedef {{ id: string, width: number, height: number }} Photo */

/** Queues `photos` for upload. Call it in the transaction that creates their record, before it. */
export async function queuePhotos(writer, photos) {
  for (const photo of photos) await writer.create('photo', photo);
}

/** Compresses each image into the user's directory. Resolves with `{ photos, failureCount }`. */
async function importPhotos({ device, userId }, uris) {
  const photos = [];
  let failureCount = 0;
  // One at a time, because each is decoded at its full size.
  for (const uri of uris) {
    const id = device.crypto.createId();
    try {
      photos.push({ id, ...(await device.photoFiles.importPhoto(userId, id, uri)) });
    } catch {
      failureCount += 1;
    }
  }
  return { photos, failureCount };
}

/** `source` is `camera` or `library`. `target` names the form, for `recoverPendingPhotos`. */
export async function pickPhotos(account, { source, target, maxCount }) {
  const { device, store } = account;
  await store.setValue(PICKER_TARGET_KEY, { target, maxCount });
  let uris;
  try {
    uris = await (source === 'camera'
      ? device.camera.takePhoto()
      : device.camera.pickFromLibrary(maxCount));
  } catch {
    throw new UserError(`Couldn’t open the ${source === 'camera' ? 'camera' : 'photo library'}.`);
  } finally {
    await store.setValue(PICKER_TARGET_KEY, null);
  }
  return importPhotos(account, uris.slice(0, maxCount));
}

/** Resolves with the `target` whose camera or library was open when the app was destroyed. */
export const loadPendingPickerTarget = async ({ store }) =>
  (await store.getValue(PICKER_TARGET_KEY))?.target ?? null;

/** Imports what the user picked for `target` if Android destroyed the app in the meantime. */
export async function recoverPendingPhotos(account, target) {
  const request = await account.store.getValue(PICKER_TARGET_KEY);
  if (request?.target !== target) return { photos: [], failureCount: 0 };
  const uris = await account.device.camera.takePendingResult();
  await account.store.setValue(PICKER_TARGET_KEY, null);
  return importPhotos(account, uris.slice(0, request.maxCount));
}

/** Deletes the files of photos that were picked but never queued. */
export async function deletePhotoFiles({ device, store, userId }, photos) {
  for (const { id } of photos) {
    if (!(await store.get('photo', id))) await device.photoFiles.deletePhoto(userId, id);
  }
}

export function useDeletePhotoFiles() {
  const account = useAccount();
  return useCallback((photos) => deletePhotoFiles(account, photos), [account]);
}

/** Resolves with the URI of a local copy, which it downloads if this phone has none. */
async function loadPhotoUri({ api, device: { photoFiles }, userId }, photoId, size) {
  const name = size === 'full' ? photoId : `${photoId}-${size}`;
  const localUri =
    (await photoFiles.findUri(userId, photoId)) ?? (await photoFiles.findUri(userId, name));
  if (localUri) return localUri;

  const { data } = await api.get(`/photos/${photoId}`, {
    params: { size },
    responseType: 'arraybuffer',
    timeout: PHOTO_TRANSFER_TIMEOUT_MS,
    userId,
  });
  await photoFiles.cacheDownload(userId, name, new Uint8Array(data));
  return photoFiles.findUri(userId, name);
}

/** Resolves with a `data:` URI, for documents that cannot refer to a file. */
export async function loadPhotoDataUri(account, photoId) {
  await loadPhotoUri(account, photoId, 'full');
  const base64 = await account.device.photoFiles.readBase64(account.userId, photoId);
  return `data:image/jpeg;base64,${base64}`;
}

/** `size` is `full` or `thumbnail`. The result is not kept, because the OS may purge the file. */
export function usePhotoUri(photoId, size) {
  const account = useAccount();
  return useQuery({
    queryKey: ['local', 'photo', photoId, size],
    queryFn: () => loadPhotoUri(account, photoId, size),
    staleTime: Infinity,
    gcTime: 0,
  });
}

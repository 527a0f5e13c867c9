// Keeps photos in IndexedDB, with one object store for each of the phone's two directories.
import { getResizeTarget } from '../../domain/photos';

const STORE_NAMES = ['document', 'cache'];

const waitForRequest = (request) =>
  new Promise((resolve, reject) => {
    request.onsuccess = () => resolve(request.result);
    request.onerror = () => reject(request.error);
  });

/** Resolves with undefined where there is no IndexedDB, as under Jest. */
async function runRequest(storeName, createRequest) {
  if (!globalThis.indexedDB) return undefined;
  const openRequest = indexedDB.open('photos');
  openRequest.onupgradeneeded = () =>
    STORE_NAMES.forEach((name) => openRequest.result.createObjectStore(name));
  const database = await waitForRequest(openRequest);
  const store = database.transaction(storeName, 'readwrite').objectStore(storeName);
  return waitForRequest(createRequest(store)).finally(() => database.close());
}

async function findBlob(userId, name) {
  const readBytes = (storeName) => runRequest(storeName, (store) => store.get([userId, name]));
  const bytes = (await readBytes('document')) ?? (await readBytes('cache'));
  return bytes ? new Blob([bytes], { type: 'image/jpeg' }) : null;
}

const deleteKeys = (keys) =>
  Promise.all(STORE_NAMES.map((name) => runRequest(name, (store) => store.delete(keys()))));

export async function importPhoto(userId, photoId, sourceUri) {
  const source = await (await fetch(sourceUri)).blob();
  const target = getResizeTarget(await createImageBitmap(source));
  const image = await createImageBitmap(source, {
    resizeWidth: target?.width,
    resizeHeight: target?.height,
  });
  const canvas = new OffscreenCanvas(image.width, image.height);
  canvas.getContext('2d').drawImage(image, 0, 0);
  const bytes = await (await canvas.convertToBlob({ type: 'image/jpeg' })).arrayBuffer();
  await runRequest('document', (store) => store.put(bytes, [userId, photoId]));
  return { width: image.width, height: image.height };
}

export const cacheDownload = (userId, name, bytes) =>
  runRequest('cache', (store) => store.put(bytes, [userId, name]));

export async function findUri(userId, name) {
  const blob = await findBlob(userId, name);
  return blob && URL.createObjectURL(blob);
}

export async function readBase64(userId, name) {
  const bytes = new Uint8Array(await (await findBlob(userId, name)).arrayBuffer());
  return btoa(Array.from(bytes, (byte) => String.fromCharCode(byte)).join(''));
}

export const findFormPart = findBlob;

export const deletePhoto = (userId, photoId) => deleteKeys(() => [userId, photoId]);

// An array sorts after every string, so this range covers each name.
export const deleteUserDirectory = (userId) =>
  deleteKeys(() => IDBKeyRange.bound([userId], [userId, []]));

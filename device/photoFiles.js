// Paths are derived from ids on every call, because iOS moves the app's container on an update.
// A user's own photos are in the document directory. Downloads are in the cache, which may be purged.
import { Directory, File, Paths } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

import { getResizeTarget } from '../domain/photos';

const JPEG_QUALITY = 0.8;

const getDirectory = (root, userId) => new Directory(root, 'photos', userId);
const getFile = (root, userId, name) => new File(getDirectory(root, userId), `${name}.jpg`);
const findFile = (userId, name) =>
  [Paths.document, Paths.cache]
    .map((root) => getFile(root, userId, name))
    .find((file) => file.exists);

async function moveIntoDirectory(source, root, userId, name) {
  getDirectory(root, userId).create({ intermediates: true, idempotent: true });
  await source.move(getFile(root, userId, name), { overwrite: true });
}

async function compressImage(uri) {
  const context = ImageManipulator.manipulate(uri);
  const images = [];
  try {
    // The first render gives the size after the EXIF orientation is applied.
    images.push(await context.renderAsync());
    const target = getResizeTarget(images[0]);
    if (target) images.push(await context.resize(target).renderAsync());
    return await images.at(-1).saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  } finally {
    [context, ...images].forEach((sharedObject) => sharedObject.release());
  }
}

/** Compresses the image at `sourceUri` into the document directory. Resolves with its size. */
export async function importPhoto(userId, photoId, sourceUri) {
  const { uri, width, height } = await compressImage(sourceUri);
  await moveIntoDirectory(new File(uri), Paths.document, userId, photoId);
  return { width, height };
}

/** Writes a temporary file first, so that an interrupted write leaves no partial photo. */
export async function cacheDownload(userId, name, bytes) {
  const temporaryFile = new File(Paths.cache, `${name}.download`);
  temporaryFile.create({ overwrite: true });
  temporaryFile.write(bytes);
  await moveIntoDirectory(temporaryFile, Paths.cache, userId, name);
}

export const findUri = async (userId, name) => findFile(userId, name)?.uri ?? null;

export const readBase64 = (userId, name) => findFile(userId, name).base64();

/** Resolves with a `FormData` value that React Native's XMLHttpRequest streams from disk, or null. */
export async function findFormPart(userId, photoId) {
  const uri = await findUri(userId, photoId);
  return uri && { uri, name: `${photoId}.jpg`, type: 'image/jpeg' };
}

export async function deletePhoto(userId, photoId) {
  findFile(userId, photoId)?.delete();
}

export async function deleteUserDirectory(userId) {
  for (const root of [Paths.document, Paths.cache]) {
    const directory = getDirectory(root, userId);
    if (directory.exists) directory.delete();
  }
}

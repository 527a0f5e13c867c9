import { UserError } from '../api/errors';

export const PHOTO_TRANSFER_TIMEOUT_MS = 90_000;

/** Sends one photo's file through `POST /photos`, and resolves with the server's record. */
export async function uploadPhoto({ api, device, userId }, photoId) {
  const file = await device.photoFiles.findFormPart(userId, photoId);
  if (!file) throw new UserError('This photo is no longer on this phone.');
  const form = new FormData();
  form.append('id', photoId);
  form.append('file', file);
  return (await api.post('/photos', form, { userId, timeout: PHOTO_TRANSFER_TIMEOUT_MS })).data;
}

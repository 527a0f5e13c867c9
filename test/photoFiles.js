/** An in-memory `photoFiles` adapter. `files` maps each file's name to its text. */
export function createPhotoFiles(initialFiles = {}) {
  const files = new Map(Object.entries(initialFiles));
  return {
    files,
    async importPhoto(userId, photoId, sourceUri) {
      if (!sourceUri.endsWith('.jpg')) throw new Error(`Cannot decode ${sourceUri}`);
      files.set(photoId, sourceUri);
      return { width: 1600, height: 1200 };
    },
    cacheDownload: async (userId, name, bytes) => files.set(name, Buffer.from(bytes).toString()),
    findUri: async (userId, name) => (files.has(name) ? `file:///photos/${name}.jpg` : null),
    findFormPart: async (userId, photoId) => files.get(photoId) ?? null,
    readBase64: async (userId, name) => Buffer.from(files.get(name)).toString('base64'),
    deletePhoto: async (userId, photoId) => files.delete(photoId),
  };
}

export const createCamera = (overrides) => ({
  requestPermission: async () => true,
  takePhoto: async () => ['file:///camera/1.jpg'],
  pickFromLibrary: async () => ['file:///library/1.jpg'],
  takePendingResult: async () => [],
  ...overrides,
});

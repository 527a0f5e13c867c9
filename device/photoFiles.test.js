import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

import { Paths } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';

import * as photoFiles from './photoFiles';

// The part of the module's interface that the adapter uses, over real directories.
jest.mock('expo-file-system', () => {
  const nodeFs = require('node:fs');
  class Entry {
    constructor(...parts) {
      this.uri = parts.map((part) => part.uri ?? part).join('/');
    }
    get exists() {
      return nodeFs.existsSync(this.uri);
    }
    delete = () => nodeFs.rmSync(this.uri, { recursive: true });
  }
  class Directory extends Entry {
    create = ({ intermediates }) => nodeFs.mkdirSync(this.uri, { recursive: intermediates });
  }
  class File extends Entry {
    create = () => nodeFs.writeFileSync(this.uri, '');
    write = (bytes) => nodeFs.writeFileSync(this.uri, bytes);
    base64 = async () => nodeFs.readFileSync(this.uri, 'base64');
    move = async (destination) => nodeFs.renameSync(this.uri, destination.uri);
  }
  return { Directory, File, Paths: {} };
});
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

let rootDirectory;

beforeEach(() => {
  rootDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'dutyline-photos-'));
  for (const name of ['document', 'cache']) {
    Paths[name] = path.join(rootDirectory, name);
    fs.mkdirSync(Paths[name]);
  }
});
afterEach(() => fs.rmSync(rootDirectory, { recursive: true }));

function importImage(width, height, userId = 'user') {
  let size = { width, height };
  async function saveAsync() {
    const uri = path.join(Paths.cache, 'manipulated.jpg');
    fs.writeFileSync(uri, 'abc');
    return { uri, ...size };
  }
  const context = {
    resize(target) {
      const scale = target.width ? target.width / width : target.height / height;
      size = { width: width * scale, height: height * scale };
      return context;
    },
    renderAsync: async () => ({ ...size, saveAsync, release() {} }),
    release() {},
  };
  ImageManipulator.manipulate.mockReturnValue(context);
  return photoFiles.importPhoto(userId, 'photo', 'file:///camera.jpg');
}

it.each([
  [4000, 3000, { width: 1600, height: 1200 }],
  [3000, 4000, { width: 1200, height: 1600 }],
  [800, 600, { width: 800, height: 600 }],
])('limits the long edge of %d × %d to 1600 pixels', async (width, height, expected) => {
  expect(await importImage(width, height)).toEqual(expected);
});

it('keeps an imported photo when the cache directory is cleared', async () => {
  await importImage(800, 600);

  fs.rmSync(Paths.cache, { recursive: true });

  expect(await photoFiles.readBase64('user', 'photo')).toBe('YWJj');
});

it('gives the upload the current path after the app container moves', async () => {
  await importImage(800, 600);
  const movedDirectory = path.join(rootDirectory, 'moved');
  fs.renameSync(Paths.document, movedDirectory);
  Paths.document = movedDirectory;

  expect(await photoFiles.findFormPart('user', 'photo')).toEqual({
    uri: `${movedDirectory}/photos/user/photo.jpg`,
    name: 'photo.jpg',
    type: 'image/jpeg',
  });
});

it('stores a download in the cache directory', async () => {
  await photoFiles.cacheDownload('user', 'remote', new Uint8Array([1]));

  expect(await photoFiles.findUri('user', 'remote')).toBe(`${Paths.cache}/photos/user/remote.jpg`);
});

it('deletes a photo', async () => {
  await importImage(800, 600);

  await photoFiles.deletePhoto('user', 'photo');

  expect(await photoFiles.findFormPart('user', 'photo')).toBeNull();
});

it('deletes the photos and downloads of one user only', async () => {
  await importImage(800, 600, 'user');
  await importImage(800, 600, 'other');
  await photoFiles.cacheDownload('user', 'remote', new Uint8Array([1]));

  await photoFiles.deleteUserDirectory('user');

  expect(fs.readdirSync(`${Paths.document}/photos`)).toEqual(['other']);
  expect(fs.readdirSync(`${Paths.cache}/photos`)).toEqual([]);
});

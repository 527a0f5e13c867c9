import { getId } from './installation';

const mockFiles = new Map();

jest.mock('expo-crypto', () => ({ randomUUID: () => require('node:crypto').randomUUID() }));
jest.mock('expo-file-system', () => ({
  Paths: { document: 'documents' },
  File: function MockFile(...parts) {
    const path = parts.join('/');
    return {
      exists: mockFiles.has(path),
      create: () => mockFiles.set(path, ''),
      write: (content) => mockFiles.set(path, content),
      text: async () => mockFiles.get(path),
    };
  },
}));

it('returns the same id at each launch', async () => {
  const firstId = await getId();

  expect(await getId()).toBe(firstId);
});

it('returns a new id after an uninstall removes the files', async () => {
  const firstId = await getId();

  mockFiles.clear();

  expect(await getId()).not.toBe(firstId);
});

import { getDocumentAsync } from 'expo-document-picker';

import { pickPdfs } from './documentPicker';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

it('asks for cached copies of one or more PDFs', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

  await pickPdfs();

  expect(getDocumentAsync).toHaveBeenCalledWith({
    type: 'application/pdf',
    multiple: true,
    copyToCacheDirectory: true,
  });
});

it('returns each file with a React Native form part', async () => {
  const asset = { uri: 'file:///cache/1.pdf', name: 'Roster.pdf', size: 2048 };
  getDocumentAsync.mockResolvedValue({ canceled: false, assets: [asset] });

  expect(await pickPdfs()).toEqual([
    {
      name: 'Roster.pdf',
      size: 2048,
      formPart: { uri: 'file:///cache/1.pdf', name: 'Roster.pdf', type: 'application/pdf' },
    },
  ]);
});

it('returns no files when the user cancels', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await pickPdfs()).toEqual([]);
});

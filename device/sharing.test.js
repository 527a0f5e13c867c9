import { files } from 'expo-file-system';
import * as Print from 'expo-print';
import * as Sharing from 'expo-sharing';

import { sharePdf, shareText } from './sharing';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-file-system', () => {
  const contentByUri = new Map();
  class Entry {
    exists = true;
    constructor(...parts) {
      this.uri = parts.map((part) => part.uri ?? part).join('/');
    }
    create() {}
    write = (text) => contentByUri.set(this.uri, text);
    move = async (destination) => contentByUri.set(destination.uri, contentByUri.get(this.uri));
    delete = () =>
      [...contentByUri.keys()]
        .filter((uri) => uri.startsWith(this.uri))
        .forEach((uri) => contentByUri.delete(uri));
  }
  return { File: Entry, Directory: Entry, Paths: { cache: 'cache' }, files: contentByUri };
});

it('shares text as a named file with its type', async () => {
  await shareText({ fileName: 'roster.ics', text: 'BEGIN' });

  expect(files.get('cache/exports/roster.ics')).toBe('BEGIN');
  expect(Sharing.shareAsync).toHaveBeenLastCalledWith('cache/exports/roster.ics', {
    mimeType: 'text/calendar',
    UTI: 'com.apple.ical.ics',
  });
});

it('shares a printed page under the given name', async () => {
  files.set('cache/Print/1.pdf', '%PDF');
  Print.printToFileAsync.mockResolvedValue({ uri: 'cache/Print/1.pdf' });

  await sharePdf({ fileName: 'pay.pdf', html: '<p>' });

  expect(files.get(Sharing.shareAsync.mock.lastCall[0])).toBe('%PDF');
  expect(Sharing.shareAsync.mock.lastCall[0]).toBe('cache/exports/pay.pdf');
});

it('deletes the previous export', async () => {
  await shareText({ fileName: 'first.csv', text: '' });

  await shareText({ fileName: 'second.csv', text: '' });

  expect(files.has('cache/exports/first.csv')).toBe(false);
});

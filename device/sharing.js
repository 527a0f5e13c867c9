import { Directory, File, Paths } from 'expo-file-system';
import * as Print from 'expo-print';
import * as Sharing from 'expo-sharing';

const A4_POINTS = { width: 595, height: 842 };
// Only iOS reads these. Android follows the page's `@page` rule.
const MARGIN_POINTS = { top: 45, right: 45, bottom: 45, left: 45 };

const FILE_TYPES = {
  csv: { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' },
  ics: { mimeType: 'text/calendar', UTI: 'com.apple.ical.ics' },
  json: { mimeType: 'application/json', UTI: 'public.json' },
  pdf: { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' },
};

/** The receiving app may read the file after the sheet closes, so the next export deletes it. */
function prepareExportFile(fileName) {
  const directory = new Directory(Paths.cache, 'exports');
  if (directory.exists) directory.delete();
  directory.create();
  return new File(directory, fileName);
}

const openShareSheet = (file, fileName) =>
  Sharing.shareAsync(file.uri, FILE_TYPES[fileName.split('.').at(-1)]);

export async function shareText({ fileName, text }) {
  const file = prepareExportFile(fileName);
  file.create();
  file.write(text);
  await openShareSheet(file, fileName);
}

export async function sharePdf({ fileName, html }) {
  const { uri } = await Print.printToFileAsync({ html, ...A4_POINTS, margins: MARGIN_POINTS });
  const file = prepareExportFile(fileName);
  await new File(uri).move(file);
  await openShareSheet(file, fileName);
}

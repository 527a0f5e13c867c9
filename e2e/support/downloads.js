import fs from 'node:fs/promises';

import { pressButton } from './actions';

/** Presses a share button and resolves with the text of the file that it shares. */
export async function readSharedFile(page, buttonName) {
  const download = page.waitForEvent('download');
  await pressButton(page, buttonName);
  return fs.readFile(await (await download).path(), 'utf8');
}

/** Prints `html` as the phone does, and resolves with the PDF's bytes. */
export async function printPdf(browser, html, path) {
  const page = await browser.newPage();
  await page.setContent(html);
  const pdf = await page.pdf({ path, preferCSSPageSize: true });
  await page.close();
  return pdf;
}

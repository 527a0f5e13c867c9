import { expect } from '@playwright/test';

const SETTLE_TIME_MS = 400;
const LARGE_FONT_SCALE = 1.5;

const SIZES = {
  standard: { width: 390, height: 844 },
  small: { width: 360, height: 640 },
  large: { width: 430, height: 932 },
};

/** Scales text as a phone's font size setting does. The tab bar opts out of that setting. */
function scaleText(scale) {
  const elements = [
    ...document.querySelectorAll('[dir="auto"], [dir="auto"] span, input, textarea'),
  ].filter(
    (element) => !element.closest('a[role="tab"]') && !/ionicons/i.test(element.style.fontFamily),
  );
  const computedSizes = elements.map((element) => {
    const { fontSize, lineHeight } = getComputedStyle(element);
    return [parseFloat(fontSize), parseFloat(lineHeight)];
  });
  const originalStyles = elements.map((element) => element.style.cssText);
  elements.forEach((element, index) => {
    const [fontSize, lineHeight] = computedSizes[index];
    element.style.fontSize = `${fontSize * scale}px`;
    if (lineHeight) element.style.lineHeight = `${lineHeight * scale}px`;
  });
  globalThis.restoreTextSize = () =>
    elements.forEach((element, index) => (element.style.cssText = originalStyles[index]));
}

/** Saves `screenshots/<size>/<name>.png` for each phone size, and for large text. */
export async function captureScreen(page, name) {
  const save = (directory) => page.screenshot({ path: `screenshots/${directory}/${name}.png` });
  await expect(page.getByLabel('Loading', { exact: true }).filter({ visible: true })).toHaveCount(
    0,
  );
  for (const size of ['small', 'large', 'standard']) {
    await page.setViewportSize(SIZES[size]);
    await page.waitForTimeout(SETTLE_TIME_MS);
    await save(size);
  }
  await page.evaluate(scaleText, LARGE_FONT_SCALE);
  await save('large-text');
  await page.evaluate(() => globalThis.restoreTextSize());
}

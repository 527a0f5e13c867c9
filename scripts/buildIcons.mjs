// Renders the app's icons and splash image from assets/logo.svg.
import fs from 'node:fs';

import sharp from 'sharp';

const AMBER = '#FFC107';
const logo = fs.readFileSync('assets/logo.svg', 'utf8');

/** `logoScale` is the share of the image's width that the logo's view box takes. */
function renderIcon(
  name,
  { size = 1024, logoScale, color = '#000', background = 'none', cornerRadius = 0 },
) {
  const logoSize = 100 * logoScale;
  const offset = (100 - logoSize) / 2;
  const placedLogo = logo.replace(
    '<svg ',
    `<svg x="${offset}" y="${offset}" width="${logoSize}" height="${logoSize}" fill="${color}" `,
  );
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}" viewBox="0 0 100 100">
    <rect width="100" height="100" rx="${cornerRadius}" fill="${background}"/>${placedLogo}</svg>`;
  return sharp(Buffer.from(svg)).png({ palette: true }).toFile(`assets/${name}.png`);
}

await renderIcon('icon', { logoScale: 0.86, background: AMBER });
await renderIcon('adaptive-icon', { logoScale: 0.58 });
await renderIcon('splash-icon', {
  size: 512,
  logoScale: 0.86,
  background: AMBER,
  cornerRadius: 24,
});
await renderIcon('notification-icon', { size: 96, logoScale: 1.2, color: '#FFF' });

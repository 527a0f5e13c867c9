// Builds printable pages in which interpolated text is always escaped.
import escape from 'lodash/escape';

class Markup {
  constructor(source) {
    this.source = source;
  }
}

function renderValue(value) {
  if (Array.isArray(value)) return value.map(renderValue).join('');
  return value instanceof Markup ? value.source : escape(value);
}

export const html = (strings, ...values) =>
  new Markup(
    strings.reduce((source, text, index) => source + renderValue(values[index - 1]) + text),
  );

const PAGE_STYLE = new Markup(`
  @page { size: A4; margin: 16mm; }
  body { margin: 0; font: 10.5pt/1.4 -apple-system, Roboto, sans-serif; color: #111; }
  * { -webkit-print-color-adjust: exact; overflow-wrap: anywhere; }
  header { display: flex; justify-content: space-between; align-items: baseline; gap: 12pt;
    border-bottom: 3pt solid #ffc107; padding-bottom: 6pt; }
  h1 { margin: 0; font-size: 20pt; color: #04223a; }
  h2 { margin: 16pt 0 4pt; font-size: 12pt; color: #04223a; break-after: avoid; }
  dl { display: grid; grid-template-columns: max-content 1fr; gap: 2pt 16pt; margin: 12pt 0; }
  dt, .muted { color: #555; }
  dd { margin: 0; }
  table { width: 100%; border-collapse: collapse; font-variant-numeric: tabular-nums; }
  tbody { break-inside: avoid; }
  th, td { padding: 2pt 4pt; text-align: left; vertical-align: top; }
  thead th { font-size: 9pt; color: #555; }
  tbody th { background: #f1f3f5; border-top: 0.5pt solid #ccc; padding: 4pt; }
  .number { text-align: right; white-space: nowrap; }
  .notice { margin: 12pt 0; padding: 6pt 8pt; background: #fff6d9; }
  .text { white-space: pre-wrap; margin: 0; }
  .photo { display: inline-block; width: 48%; margin: 0 1.5% 8pt 0; vertical-align: top;
    break-inside: avoid; }
  .photo img { max-width: 100%; max-height: 100mm; }
`);

/** `details` is a list of `[label, value]`. Those without a value are left out. */
export const renderPage = ({ title, details, content }) =>
  html`<!doctype html>
    <html lang="en-AU">
      <head>
        <meta charset="utf-8" />
        <title>${title}</title>
        <style>
          ${PAGE_STYLE}
        </style>
      </head>
      <body>
        <header>
          <h1>${title}</h1>
          <strong>Dutyline</strong>
        </header>
        <dl>
          ${details
            .filter(([, value]) => value)
            .map(
              ([label, value]) =>
                html`<dt>${label}</dt>
                  <dd>${value}</dd>`,
            )}
        </dl>
        ${content}
      </body>
    </html>`.source;

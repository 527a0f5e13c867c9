import Papa from 'papaparse';

import { listPayLineGroups } from './payLines';

const COLUMNS = ['Date', 'Shift', 'Item', 'Detail', 'Minutes', 'Base rate', 'Multiplier', 'Amount'];
// Papa Parse's default pattern misses a formula that contains a line break.
const FORMULA_PATTERN = /^\s*[=+\-@]|^[\t\r]/;
// Makes Excel read the file as UTF-8.
const BYTE_ORDER_MARK = '\uFEFF';

/** Returns one row per priced line of `days`, so that the Amount column sums to the estimate. */
export function buildPayCsv(days) {
  const rows = listPayLineGroups(days).flatMap(({ date, title, rateTable, lines }) =>
    lines.map((line) => [
      date,
      title,
      line.label,
      line.detail,
      line.minutes,
      line.multiplier && rateTable.base_rate_millicents / 100_000,
      line.multiplier && Number(line.multiplier.toFixed(4)),
      (line.amount_cents / 100).toFixed(2),
    ]),
  );
  return BYTE_ORDER_MARK + Papa.unparse([COLUMNS, ...rows], { escapeFormulae: FORMULA_PATTERN });
}

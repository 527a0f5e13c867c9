// Edits the list of rate rows. Each function takes and returns rows sorted by `effective_from`.
import omit from 'lodash/omit';
import pick from 'lodash/pick';
import pickBy from 'lodash/pickBy';

import { listChangedFields } from './rateFields';
import { findRateTable } from './rates';

// The earliest date that the server stores.
const EARLIEST_DATE = '2000-01-01';

const getChanges = (before, after) =>
  pick(
    after,
    listChangedFields(before, after).map(({ name }) => name),
  );

/** Returns a row that is not stored yet. A row's id derives from its date, so it has none. */
const copyToDate = (row, date) => ({ ...omit(row, 'id', 'sync'), effective_from: date });

const removeRedundantRows = (rows) =>
  rows.filter((row, index) => index === 0 || listChangedFields(rows[index - 1], row).length > 0);

/** Sets `values` on the row at `index`, and on the rows after it while they hold the old value. */
function propagateValues(rows, index, values) {
  const oldRow = rows[index];
  let changes = values;
  return rows.map((row, rowIndex) => {
    if (rowIndex < index) return row;
    changes = pickBy(changes, (_value, name) => row[name] === oldRow[name]);
    return { ...row, ...changes };
  });
}

/** Makes `values` apply from `date`, and leaves earlier dates unchanged. */
export function addRateChange(rows, date, values) {
  const [firstRow, ...otherRows] = rows;
  const row = findRateTable(rows, date);
  if (listChangedFields(row, { ...row, ...values }).length === 0) return rows;
  if (date <= firstRow.effective_from && date > EARLIEST_DATE) {
    // The first row prices every earlier date, so it has to stay ahead of the change.
    return addRateChange([copyToDate(firstRow, EARLIEST_DATE), ...otherRows], date, values);
  }

  const earlierRows = rows.filter((item) => item.effective_from < date);
  const laterRows = rows.filter((item) => item.effective_from > date);
  const targetRow = row.effective_from === date ? row : copyToDate(row, date);
  return removeRedundantRows(
    propagateValues([...earlierRows, targetRow, ...laterRows], earlierRows.length, values),
  );
}

function findRowIndex(rows, id) {
  const index = rows.findIndex((row) => row.id === id);
  if (index === -1) throw new Error(`No rate_table has id ${id}`);
  return index;
}

/** Removes the row with `id`, and undoes its changes in the later rows that inherited them. */
export function removeRateChange(rows, id) {
  if (rows.length === 1) throw new Error('The only rate_table cannot be removed');
  const index = findRowIndex(rows, id);
  if (index === 0) return rows.slice(1);
  const previousValues = getChanges(rows[index], rows[index - 1]);
  return removeRedundantRows(propagateValues(rows, index, previousValues));
}

/** Corrects the row with `id`. The first row has no start, so `date` does not apply to it. */
export function correctRateChange(rows, id, date, values) {
  const index = findRowIndex(rows, id);
  if (index === 0 || date === rows[index].effective_from) {
    return removeRedundantRows(propagateValues(rows, index, values));
  }
  const changes = getChanges(rows[index - 1], { ...rows[index], ...values });
  return addRateChange(removeRateChange(rows, id), date, changes);
}

/** Returns the row that introduced the base rate of `row`, where a mistyped rate is corrected. */
export function findBaseRateSource(rows, row) {
  let index = rows.indexOf(row);
  while (rows[index - 1]?.base_rate_millicents === row.base_rate_millicents) index -= 1;
  return rows[index];
}

import differenceBy from 'lodash/differenceBy';

import { useLocalMutation } from './localQuery';
import { addRateChange, correctRateChange, removeRateChange } from '../domain/rateHistory';
import { DEFAULT_RATES } from '../domain/rates';
import { deriveRecordId } from '../domain/recordIds';

/** Stores the result of `edit(rows)`. Removals go last, so the server always holds a row. */
async function editRateTables(writer, userId, edit) {
  const oldRows = await writer.list('rate_table');
  const newRows = edit(oldRows).map((row) => ({
    id: deriveRecordId(userId, 'rate_table', row.effective_from),
    ...row,
  }));
  for (const row of newRows) await writer.upsert('rate_table', row);
  for (const row of differenceBy(oldRows, newRows, 'id')) await writer.remove('rate_table', row.id);
}

/** Applies `values` from `date` or, with `rateTableId`, corrects that row. */
export const saveRates = (writer, { rateTableId, date, values }, { userId }) =>
  editRateTables(writer, userId, (rows) => {
    if (rows.length === 0) return [{ ...DEFAULT_RATES, ...values, effective_from: date }];
    return rateTableId
      ? correctRateChange(rows, rateTableId, date, values)
      : addRateChange(rows, date, values);
  });

export const deleteRates = (writer, rateTableId, { userId }) =>
  editRateTables(writer, userId, (rows) => removeRateChange(rows, rateTableId));

export const useSaveRates = () => useLocalMutation(saveRates);

export const useDeleteRates = () => useLocalMutation(deleteRates);

import mapValues from 'lodash/mapValues';
import * as yup from 'yup';

import { parseTime } from './input';
import { RATE_FIELDS, RATE_FIELD_TYPES, listApplicableFields } from './rateFields';

const mapFields = (fields, getValue) =>
  Object.fromEntries(
    fields.map(({ name, type }) => [name, getValue(RATE_FIELD_TYPES[type], name)]),
  );

export const formatRateForm = (rateTable) =>
  mapFields(RATE_FIELDS, (type, name) => type.formatInput(rateTable[name]));

/** Returns the values of the fields that the form shows. A hidden field keeps its stored value. */
export const parseRateForm = (values) =>
  mapFields(listApplicableFields(values), (type, name) => type.parse(values[name]));

/** Gives each field that still shows its value in `previousRow` the value in `nextRow`. */
export function rebaseRateForm(values, previousRow, nextRow) {
  const previousValues = formatRateForm(previousRow);
  const nextValues = formatRateForm(nextRow);
  return mapValues(values, (value, name) =>
    value === previousValues[name] ? nextValues[name] : value,
  );
}

function isAfterEarlyBracket(text = '', { parent }) {
  const lateStart = parseTime(text);
  return lateStart === null || lateStart >= parseTime(parent.bracket_early_end ?? '');
}

export const rateFormSchema = yup.lazy((values) => {
  const shape = mapFields(listApplicableFields(values), (type) => type.schema);
  if (shape.bracket_late_start) {
    shape.bracket_late_start = shape.bracket_late_start.test(
      'bracket-order',
      'Evening can’t start before early ends',
      isAfterEarlyBracket,
    );
  }
  return yup.object(shape);
});

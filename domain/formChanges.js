import isEqual from 'lodash/isEqual';
import pickBy from 'lodash/pickBy';

/**
 * Returns the fields of `values` that differ from `initialValues`. A form saves only those, so that
 * it does not undo what a sync changed while it was open.
 */
export const pickChangedFields = (initialValues, values) =>
  pickBy(values, (value, name) => !isEqual(value, initialValues[name]));

import { useFormikContext } from 'formik';
import { useEffect, useRef } from 'react';

import { DateField } from '../../../components/form/DateField';
import { rebaseRateForm } from '../../../domain/rateForm';
import { findRateTable } from '../../../domain/rates';

/** With `shouldRebase`, the fields that the driver has not changed follow the chosen date's rates. */
export function EffectiveDateField({ rateTables, shouldRebase }) {
  const { values, setValues } = useFormikContext();
  const row = findRateTable(rateTables, values.effective_from);
  const previousRow = useRef(row);

  useEffect(() => {
    if (!shouldRebase || previousRow.current === row) return;
    setValues(rebaseRateForm(values, previousRow.current, row));
    previousRow.current = row;
  }, [row, setValues, shouldRebase, values]);

  return (
    <DateField
      name="effective_from"
      label="Applies from"
      hint="Earlier shifts keep their old rates. For back pay, pick a past date."
    />
  );
}

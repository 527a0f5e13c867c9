import { useState } from 'react';

import { EffectiveDateField } from './EffectiveDateField';
import { RateFields } from './RateFields';
import { Banner } from '../../../components/Banner';
import { IconButton } from '../../../components/IconButton';
import { FormScreen } from '../../../components/form/FormScreen';
import { useFeedback } from '../../../context/FeedbackContext';
import { pickChangedFields } from '../../../domain/formChanges';
import { formatRateForm, parseRateForm, rateFormSchema } from '../../../domain/rateForm';
import { DEFAULT_RATES, findRateTable } from '../../../domain/rates';
import { useToday } from '../../../hooks/useNow';
import { useSettings } from '../../../services/profile.service';
import { useDeleteRates, useSaveRates } from '../../../services/rates.service';

const BLANK_RATES = { ...DEFAULT_RATES, employment: 'full_time', holiday_state: 'NSW' };

/** An amount that was never set is set from its first row, so that past shifts get it too. */
function findEditedRow(rateTables, { rateTableId, focusField } = {}) {
  if (rateTableId) return rateTables.find((row) => row.id === rateTableId);
  return rateTables.every((row) => row[focusField] === null) ? rateTables[0] : undefined;
}

/** Adds a change from a date or, with `rateTableId`, corrects that row. */
export function RateFormScreen({ navigation, route }) {
  const today = useToday();
  const { confirm, showError, showToast } = useFeedback();
  const saveRates = useSaveRates();
  const deleteRates = useDeleteRates();
  // A snapshot, so that saving or a sync does not change the form while it is open.
  const [rateTables] = useState(useSettings().rateTables);
  const editedRow = findEditedRow(rateTables, route.params);
  const isFirstRow = editedRow === rateTables[0];
  const initialRow = editedRow ?? findRateTable(rateTables, today) ?? BLANK_RATES;

  async function handleSubmit(values) {
    const shownRow = editedRow ?? findRateTable(rateTables, values.effective_from) ?? {};
    await saveRates.mutateAsync({
      rateTableId: editedRow?.id,
      date: values.effective_from,
      values: pickChangedFields(shownRow, parseRateForm(values)),
    });
    showToast('Rates saved');
    navigation.goBack();
  }

  async function handleDelete() {
    const isConfirmed = await confirm({
      title: 'Delete these rates?',
      message: `Their shifts will be priced at the rates that come ${isFirstRow ? 'after' : 'before'} them.`,
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    deleteRates.mutate(editedRow.id, { onSuccess: () => navigation.goBack(), onError: showError });
  }

  return (
    <FormScreen
      title={editedRow ? 'Edit rates' : 'Change rates'}
      actions={
        editedRow &&
        rateTables.length > 1 && (
          <IconButton icon="trash-outline" label="Delete these rates" onPress={handleDelete} />
        )
      }
      submitLabel="Save rates"
      initialValues={{
        ...formatRateForm(initialRow),
        effective_from: editedRow?.effective_from ?? today,
      }}
      validationSchema={rateFormSchema}
      onSubmit={handleSubmit}
    >
      {isFirstRow ? (
        <Banner message="These are your starting rates. What you save here applies to past shifts too." />
      ) : (
        <EffectiveDateField rateTables={rateTables} shouldRebase={!editedRow} />
      )}
      <RateFields focusField={route.params?.focusField} />
    </FormScreen>
  );
}

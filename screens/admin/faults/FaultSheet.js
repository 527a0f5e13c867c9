import { useRef } from 'react';

import { getFaultTitle } from './FaultGroupCard';
import { Sheet } from '../../../components/Sheet';
import { ChoiceField, toOptions } from '../../../components/form/ChoiceField';
import { Form, SubmitButton } from '../../../components/form/Form';
import { TextField } from '../../../components/form/TextField';
import { useFeedback } from '../../../context/FeedbackContext';
import { FAULT_STATUS_LABELS } from '../../../domain/checks';
import { DISCARD_CONFIRMATION } from '../../../hooks/useDiscardGuard';
import { useUpdateFault } from '../../../services/admin.service';

const MAX_NOTE_LENGTH = 500;

/** Edits the status and note of `fault`, which is one fault or a group. */
export function FaultSheet({ fault, onClose, onSaved = onClose }) {
  const { confirm, showToast } = useFeedback();
  const updateFault = useUpdateFault();
  const formRef = useRef(null);

  async function handleSubmit({ status, admin_note }) {
    await updateFault.mutateAsync({ faultId: fault.id, status, admin_note: admin_note.trim() });
    showToast(`${getFaultTitle(fault)} saved as ${FAULT_STATUS_LABELS[status].toLowerCase()}`);
    onSaved();
  }

  async function handleClose() {
    const canClose = !formRef.current.dirty || (await confirm(DISCARD_CONFIRMATION));
    if (canClose) onClose();
  }

  return (
    <Sheet title={getFaultTitle(fault)} onClose={handleClose}>
      <Form
        innerRef={formRef}
        initialValues={{ status: fault.status, admin_note: fault.admin_note }}
        onSubmit={handleSubmit}
      >
        <>
          <ChoiceField name="status" label="Status" options={toOptions(FAULT_STATUS_LABELS)} />
          <TextField
            name="admin_note"
            label="Note (optional)"
            hint="The drivers who reported this see the status and your note."
            maxLength={MAX_NOTE_LENGTH}
            multiline
          />
          <SubmitButton label="Save" />
        </>
      </Form>
    </Sheet>
  );
}

import upperFirst from 'lodash/upperFirst';
import { useRef } from 'react';

import { Button } from '../../components/Button';
import { Sheet } from '../../components/Sheet';
import { Form, SubmitButton } from '../../components/form/Form';
import { useFeedback } from '../../context/FeedbackContext';
import { DISCARD_CONFIRMATION } from '../../hooks/useDiscardGuard';
import { useRemoveAttachment, useSaveAttachment } from '../../services/shifts.service';

/**
 * A sheet with the form that adds a record to `shift`, or edits or removes `record`. `noun` names
 * the record in the title and buttons.
 */
export function AttachmentSheet({
  noun,
  recordType,
  shift,
  record,
  onSave,
  onClose,
  children,
  ...formProps
}) {
  const formRef = useRef(null);
  const { confirm, showToast, showError } = useFeedback();
  const saveAttachment = useSaveAttachment();
  const removeAttachment = useRemoveAttachment();

  async function handleClose() {
    if (!formRef.current?.dirty || (await confirm(DISCARD_CONFIRMATION))) onClose();
  }

  async function handleSubmit(values) {
    await onSave(values);
    onClose();
  }

  async function handleRemove() {
    await removeAttachment.mutateAsync({ recordType, id: record.id });
    onClose();
    showToast(`${upperFirst(noun)} removed`, {
      actionLabel: 'Undo',
      onAction: () => saveAttachment.mutateAsync({ recordType, shift, record }).catch(showError),
    });
  }

  return (
    <Sheet title={`${record ? 'Edit' : 'Add'} ${noun}`} onClose={handleClose}>
      <Form innerRef={formRef} onSubmit={handleSubmit} {...formProps}>
        {(formik) => (
          <>
            {children(formik)}
            <SubmitButton label={`Save ${noun}`} />
            {record && (
              <Button
                variant="danger"
                label={`Remove ${noun}`}
                onPress={() => handleRemove().catch(showError)}
              />
            )}
          </>
        )}
      </Form>
    </Sheet>
  );
}

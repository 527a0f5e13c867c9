import { useRef } from 'react';
import { object, string } from 'yup';

import { AppText } from '../../components/AppText';
import { Sheet } from '../../components/Sheet';
import { Form, SubmitButton } from '../../components/form/Form';
import { TextField } from '../../components/form/TextField';
import { useFeedback } from '../../context/FeedbackContext';
import { describeSwapParties, formatSwapShift } from '../../domain/swapStatus';
import { DISCARD_CONFIRMATION } from '../../hooks/useDiscardGuard';

const MAX_REASON_LENGTH = 300;

const declineSchema = object({
  reason: string().trim().required('Tell the drivers why.'),
});

export function DeclineSheet({ swap, onSubmit, onClose }) {
  const { confirm } = useFeedback();
  const formRef = useRef(null);

  async function handleClose() {
    if (!formRef.current.dirty || (await confirm(DISCARD_CONFIRMATION))) onClose();
  }

  return (
    <Sheet title="Decline this swap" onClose={handleClose}>
      <AppText color="secondary">
        {formatSwapShift(swap.shift)}
        {'\n'}
        {describeSwapParties(swap)}
      </AppText>
      <Form
        innerRef={formRef}
        initialValues={{ reason: '' }}
        validationSchema={declineSchema}
        onSubmit={onSubmit}
      >
        <>
          <TextField
            name="reason"
            label="Reason"
            hint="Both drivers see this."
            maxLength={MAX_REASON_LENGTH}
            multiline
            autoFocus
          />
          <SubmitButton variant="danger" label="Decline swap" />
        </>
      </Form>
    </Sheet>
  );
}

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Column, Row } from '../../components/Stack';
import { useFeedback } from '../../context/FeedbackContext';
import { useDiscardMessage } from '../../services/chat.service';
import { useRetryUpload, useUploads } from '../../services/uploads.service';

/** Says why the server refused a message or its photo, and lets the sender retry or delete it. */
export function RefusedMessageActions({ message }) {
  const { confirm, showError } = useFeedback();
  const upload = useUploads().data?.refused.find(({ record_id }) =>
    [message.id, message.photo_id].includes(record_id),
  );
  const retryUpload = useRetryUpload();
  const discardMessage = useDiscardMessage();
  if (!upload) return null;

  async function handleDelete() {
    const isConfirmed = await confirm({
      title: 'Delete this message?',
      message: 'It hasn’t been sent.',
      confirmLabel: 'Delete message',
      isDestructive: true,
    });
    if (isConfirmed) discardMessage.mutate(message, { onError: showError });
  }

  return (
    <Column gap="none">
      <AppText role="alert" variant="secondary" color="error" align="right">
        {upload.error_message}
      </AppText>
      <Row justify="flex-end">
        <Button variant="text" label="Delete" onPress={handleDelete} />
        <Button
          variant="text"
          label="Try again"
          onPress={() => retryUpload.mutate(upload, { onError: showError })}
        />
      </Row>
    </Column>
  );
}

import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card, ListCard } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Row } from '../../components/Stack';
import { useFeedback } from '../../context/FeedbackContext';
import { useDiscardUpload, useRetryUpload } from '../../services/uploads.service';

function describeWaitingUpload(upload) {
  if (upload.is_blocked) return 'Waiting for a record that needs attention';
  if (upload.is_deletion) return 'Deleted on this phone';
  return upload.is_on_server ? 'Changed on this phone' : 'Saved on this phone';
}

export function WaitingUploadCard({ upload }) {
  return (
    <ListCard>
      <ListRow
        icon={upload.is_blocked ? 'pause-circle-outline' : 'cloud-upload-outline'}
        title={upload.title}
        subtitle={describeWaitingUpload(upload)}
      />
    </ListCard>
  );
}

export function RefusedUploadCard({ upload }) {
  const navigation = useNavigation();
  const { confirm, showError } = useFeedback();
  const retry = useRetryUpload();
  const discard = useDiscardUpload();

  async function handleDiscard() {
    const isConfirmed = await confirm({
      title: 'Discard this change?',
      message: upload.is_on_server
        ? 'It goes back to the version that was last uploaded.'
        : 'It was never uploaded, so it will be gone for good.',
      confirmLabel: 'Discard change',
      isDestructive: true,
    });
    if (isConfirmed) discard.mutate(upload, { onError: showError });
  }

  return (
    <Card>
      <AppText variant="strong">{upload.title}</AppText>
      <AppText variant="secondary" color="error">
        {upload.error_message}
      </AppText>
      <Row isWrapping>
        {upload.route && (
          <Button
            label="Edit"
            onPress={() => navigation.navigate(...upload.route)}
            style={styles.action}
          />
        )}
        <Button
          variant="outline"
          label="Retry"
          onPress={() => retry.mutate(upload, { onError: showError })}
          style={styles.action}
        />
        <Button variant="danger" label="Discard" onPress={handleDiscard} style={styles.action} />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  action: { flexGrow: 1 },
});

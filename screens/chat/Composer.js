import { useRef, useState } from 'react';
import { StyleSheet, TextInput, useWindowDimensions } from 'react-native';

import { AppText } from '../../components/AppText';
import { IconButton } from '../../components/IconButton';
import { Column, Row } from '../../components/Stack';
import { PhotoImage } from '../../components/photos/PhotoImage';
import { usePhotoPicker } from '../../components/photos/usePhotoPicker';
import { useAccount } from '../../context/AccountContext';
import { useFeedback } from '../../context/FeedbackContext';
import { MAX_MESSAGE_LENGTH } from '../../domain/chat';
import { formatCount } from '../../domain/format';
import { useSendMessage, useStoredDraft } from '../../services/chat.service';
import { useRequestPermissionOnce } from '../../services/notifications.service';
import { useDeletePhotoFiles } from '../../services/photos.service';
import { TOUCH_TARGET, colors, radius, spacing } from '../../styles/theme';
import { getDraftKey } from '../../sync/chatOutbox';

const EMPTY_DRAFT = { body: '', photo: null };
const COUNTER_THRESHOLD = 200;
const LINE_HEIGHT = 24;

/** Writes a message. The draft is stored as it changes, so it survives a relaunch. */
export function Composer({ address }) {
  const { data: storedDraft, isPending } = useStoredDraft(address);
  if (isPending) return null;
  return <DraftEditor address={address} initialDraft={storedDraft ?? EMPTY_DRAFT} />;
}

function useDraft(address, initialDraft) {
  const { store } = useAccount();
  const { showError } = useFeedback();
  const sendMessage = useSendMessage();
  const requestPermissionOnce = useRequestPermissionOnce();
  const [draft, setDraft] = useState(initialDraft);
  // Read by handlers that can run before the next render, such as a second tap on Send.
  const latestDraft = useRef(initialDraft);

  function showDraft(nextDraft) {
    latestDraft.current = nextDraft;
    setDraft(nextDraft);
  }

  function updateDraft(changes) {
    showDraft({ ...latestDraft.current, ...changes });
    store.setValue(getDraftKey(address), latestDraft.current).catch(showError);
  }

  async function sendDraft() {
    const sentDraft = latestDraft.current;
    if (sentDraft === EMPTY_DRAFT) return;
    showDraft(EMPTY_DRAFT);
    try {
      await sendMessage.mutateAsync({ address, ...sentDraft });
    } catch (error) {
      showDraft(sentDraft);
      showError(error);
      return;
    }
    // Someone who has just written wants to hear of the reply.
    requestPermissionOnce().catch(showError);
  }

  return { draft, updateDraft, sendDraft };
}

function LengthNotice({ remainingCount }) {
  if (remainingCount > COUNTER_THRESHOLD) return null;
  const isTooLong = remainingCount < 0;
  return (
    <AppText variant="secondary" color={isTooLong ? 'error' : 'secondary'} align="right">
      {isTooLong
        ? `A message holds ${formatCount(MAX_MESSAGE_LENGTH, 'character')}. Remove ${-remainingCount}.`
        : `${formatCount(remainingCount, 'character')} left`}
    </AppText>
  );
}

function DraftEditor({ address, initialDraft }) {
  const { draft, updateDraft, sendDraft } = useDraft(address, initialDraft);
  const deletePhotoFiles = useDeletePhotoFiles();
  const picker = usePhotoPicker({
    target: getDraftKey(address),
    onPicked: ([photo]) => updateDraft({ photo }),
  });
  // A multiline input can keep its height after its text is cleared.
  const emptyHeight = LINE_HEIGHT * useWindowDimensions().fontScale + 2 * spacing.md;
  const length = draft.body.trim().length;
  const canSend = (length > 0 || draft.photo !== null) && length <= MAX_MESSAGE_LENGTH;

  function removePhoto() {
    deletePhotoFiles([draft.photo]);
    updateDraft({ photo: null });
  }

  return (
    <Column gap="sm" style={styles.composer}>
      {draft.photo && (
        <Row gap="md" style={styles.attachment}>
          <PhotoImage photoId={draft.photo.id} style={styles.thumbnail} />
          <AppText color="secondary" style={styles.attachmentLabel}>
            Photo attached
          </AppText>
          <IconButton icon="close" label="Remove photo" onPress={removePhoto} />
        </Row>
      )}
      <LengthNotice remainingCount={MAX_MESSAGE_LENGTH - length} />
      <Row gap="none" align="flex-end" style={styles.box}>
        <IconButton
          icon={picker.isBusy ? 'hourglass-outline' : 'camera-outline'}
          label="Add photo"
          color="secondary"
          disabled={picker.isBusy || draft.photo !== null}
          onPress={() => picker.open(1)}
        />
        <TextInput
          aria-label="Message"
          placeholder="Message"
          multiline
          keyboardAppearance="dark"
          placeholderTextColor={colors.secondary}
          selectionColor={colors.accent}
          style={[styles.input, draft.body === '' && { height: emptyHeight }]}
          value={draft.body}
          onChangeText={(body) => updateDraft({ body })}
        />
        <IconButton
          icon="arrow-up"
          label="Send"
          color="onAccent"
          disabled={!canSend || picker.isBusy}
          style={styles.sendButton}
          onPress={sendDraft}
        />
      </Row>
      {picker.sheet}
    </Column>
  );
}

const styles = StyleSheet.create({
  composer: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  attachment: { padding: spacing.sm, borderRadius: radius.card, backgroundColor: colors.card },
  attachmentLabel: { flex: 1 },
  thumbnail: { width: TOUCH_TARGET, height: TOUCH_TARGET, borderRadius: radius.control },
  box: {
    padding: spacing.xs,
    borderRadius: TOUCH_TARGET / 2 + spacing.xs,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.input,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_TARGET,
    maxHeight: 5 * LINE_HEIGHT + 2 * spacing.md,
    paddingVertical: spacing.md,
    paddingLeft: 0,
    paddingRight: spacing.sm,
    fontSize: 16,
    lineHeight: LINE_HEIGHT,
    color: colors.text,
    textAlignVertical: 'top',
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  sendButton: { borderRadius: radius.pill, backgroundColor: colors.accent },
});

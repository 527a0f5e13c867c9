import { useNavigation } from '@react-navigation/native';
import { useFormikContext } from 'formik';
import { useMemo, useState } from 'react';
import { Keyboard } from 'react-native';

import { DraftSummary, UnreadableNotice } from './DraftSummary';
import { LayoutSheet } from './LayoutSheet';
import { LeaveGuard } from './LeaveGuard';
import { LineEditor } from './LineEditor';
import { SettingsFields } from './SettingsFields';
import { useDraftAutosave } from './useDraftAutosave';
import { useLineSelection } from './useLineSelection';
import { UserError } from '../../../api/errors';
import { Banner } from '../../../components/Banner';
import { Screen } from '../../../components/Screen';
import { Form, SubmitButton } from '../../../components/form/Form';
import { TextField } from '../../../components/form/TextField';
import { useFeedback } from '../../../context/FeedbackContext';
import { formatCount } from '../../../domain/format';
import { listDraftLines } from '../../../domain/rosterDraft';
import { MAX_NAME_LENGTH, createSettingsSchema } from '../../../domain/rosterDraftForms';
import {
  clearReviewDays,
  isBlankLine,
  listReviewPositions,
} from '../../../domain/rosterDraftLines';
import { useStoreDraft } from '../../../services/rostersDraft.service';

/** The lines are state of their own, because Formik would copy all of them on each keystroke. */
export function RosterEditor({ initialDraft, ...props }) {
  const navigation = useNavigation();
  const { confirm } = useFeedback();
  const storeDraft = useStoreDraft();
  const [content, setContent] = useState(initialDraft);
  const schema = useMemo(() => createSettingsSchema(content.lines), [content.lines]);

  const confirmSkippingReviews = (dayCount) =>
    confirm({
      title: `${formatCount(dayCount, 'day still needs', 'days still need')} checking`,
      message:
        'A time that’s in doubt can’t be saved. Check now, or leave the day out and enter it later.',
      confirmLabel: 'Leave out and continue',
      cancelLabel: 'Go back and check',
      isDestructive: true,
    });

  async function openReview(settings) {
    Keyboard.dismiss();
    const draft = { ...content, settings };
    const lines = listDraftLines(draft);
    if (clearReviewDays(lines).every(isBlankLine)) {
      throw new UserError('Tap a day to enter it first.');
    }
    const reviewCount = listReviewPositions(lines).length;
    if (reviewCount > 0 && !(await confirmSkippingReviews(reviewCount))) return;
    await storeDraft.mutateAsync(draft);
    navigation.navigate('RosterReview');
  }

  return (
    <Form
      initialValues={initialDraft.settings}
      validationSchema={content.kind === 'rotating' ? schema : undefined}
      onSubmit={openReview}
    >
      <EditorContent
        content={content}
        isContentChanged={content !== initialDraft}
        onContentChange={(changes) => setContent((current) => ({ ...current, ...changes }))}
        {...props}
      />
    </Form>
  );
}

function getTitle({ original, source_file }) {
  if (original) return 'Edit your roster';
  return source_file ? 'Check your roster' : 'Enter your roster';
}

function EditorContent({
  content,
  isContentChanged,
  onContentChange,
  isStored = false,
  initialLineIndex,
  importErrorCode,
}) {
  const { values: settings, dirty, submitCount, setStatus } = useFormikContext();
  const draft = useMemo(() => ({ ...content, settings }), [content, settings]);
  const lines = useMemo(
    () => listDraftLines({ lines: content.lines, settings: { line_count: settings.line_count } }),
    [content.lines, settings.line_count],
  );
  const reviewCount = useMemo(() => listReviewPositions(lines).length, [lines]);
  const selection = useLineSelection({ lines, myLine: settings.my_line, initialLineIndex });
  const [isLayoutOpen, setIsLayoutOpen] = useState(false);
  // Once a draft is stored it stays current, even if a change is typed back out.
  const [hasDraft, setHasDraft] = useState(isStored);
  if (!hasDraft && (isContentChanged || dirty || submitCount > 0)) setHasDraft(true);
  const storeDraftNow = useDraftAutosave(draft, hasDraft);

  /** Lines past the line count stay in the draft, in case the count is raised again. */
  function changeLines(newLines) {
    setStatus(null);
    onContentChange({ lines: [...newLines, ...content.lines.slice(newLines.length)] });
  }

  const footer = (
    <>
      {reviewCount > 0 && (
        <Banner
          color="warning"
          message={`${formatCount(reviewCount, 'day needs', 'days need')} checking`}
          actionLabel="Check next"
          onAction={selection.openNextReview}
        />
      )}
      <SubmitButton label="Preview and save" />
    </>
  );

  return (
    <Screen title={getTitle(content)} footer={footer}>
      {importErrorCode && <UnreadableNotice errorCode={importErrorCode} />}
      <DraftSummary
        draft={draft}
        lines={lines}
        reviewCount={reviewCount}
        onChangeLayout={() => setIsLayoutOpen(true)}
      />
      {content.kind === 'rotating' && <SettingsFields draft={draft} lines={lines} />}
      <LineEditor
        lines={lines}
        firstWeekday={content.first_weekday}
        selection={selection}
        onChange={changeLines}
      />
      {content.kind === 'rotating' && (
        <TextField name="name" label="Roster name" maxLength={MAX_NAME_LENGTH} />
      )}
      {isLayoutOpen && (
        <LayoutSheet
          draft={draft}
          onChange={onContentChange}
          onClose={() => setIsLayoutOpen(false)}
        />
      )}
      <LeaveGuard
        hasDraft={hasDraft}
        onKeep={() => storeDraftNow(draft)}
        onDiscard={() => storeDraftNow(null)}
      />
    </Screen>
  );
}

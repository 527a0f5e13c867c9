import { ImportFailure, ImportIntroduction, ImportProgress } from './ImportStates';
import { RotationChooser } from './RotationChooser';
import { Button } from '../../../components/Button';
import { Screen } from '../../../components/Screen';
import { useFeedback } from '../../../context/FeedbackContext';
import { useDevice } from '../../../context/RuntimeContext';
import { getDefaultStartDate } from '../../../domain/rosterDraft';
import { createImportDraft } from '../../../domain/rosterImportResult';
import { useToday } from '../../../hooks/useNow';
import { useParseRoster } from '../../../services/rosterImport.service';
import { usePatterns } from '../../../services/rosters.service';
import { useStoreDraft } from '../../../services/rostersDraft.service';
import { useIsOnline } from '../../../services/sync.service';
import { DraftGate } from '../DraftGate';

const TITLE = 'Import roster';

export function RosterImportScreen({ navigation }) {
  return (
    <DraftGate title={TITLE}>
      <ImportSteps navigation={navigation} />
    </DraftGate>
  );
}

function ImportSteps({ navigation }) {
  const { documentPicker } = useDevice();
  const { showError } = useFeedback();
  const isOnline = useIsOnline();
  const today = useToday();
  const hasRoster = usePatterns().data?.length > 0;
  const parse = useParseRoster();
  const storeDraft = useStoreDraft();

  function openPreview(result, files, rotationIndex) {
    const draft = createImportDraft(result, {
      rotationIndex,
      fileNames: files.map((file) => file.name),
      startDate: getDefaultStartDate({ today, hasRoster, firstWeekday: result.first_weekday ?? 0 }),
    });
    storeDraft.mutate(draft, {
      onSuccess: () => navigation.replace('RosterEditor', { isResuming: true }),
      onError: showError,
    });
  }

  function handleParsed({ result, error_code }, files) {
    if (!result) navigation.replace('RosterEditor', { importErrorCode: error_code });
    else if (result.rotations.length <= 1) openPreview(result, files, 0);
  }

  const parseFiles = (files) => parse.mutate(files, { onSuccess: handleParsed });

  async function pickFiles() {
    try {
      const files = await documentPicker.pickPdfs();
      if (files.length > 0) parseFiles(files);
    } catch (error) {
      showError(error);
    }
  }

  const result = parse.data?.result;
  if (result?.rotations.length > 1) {
    return (
      <Screen title={TITLE}>
        <RotationChooser
          result={result}
          onChoose={(index) => openPreview(result, parse.variables, index)}
        />
      </Screen>
    );
  }

  if (parse.isPending || (parse.isSuccess && !storeDraft.isError)) {
    return (
      <Screen
        title={TITLE}
        footer={<Button variant="outline" label="Cancel" onPress={parse.cancel} />}
      >
        <ImportProgress files={parse.variables} progress={parse.progress} />
      </Screen>
    );
  }

  const footer = (
    <>
      {parse.isError && <Button label="Try again" onPress={() => parseFiles(parse.variables)} />}
      <Button
        variant={parse.isError ? 'outline' : 'primary'}
        icon="document-text-outline"
        label={parse.isError ? 'Choose another PDF' : 'Choose PDF'}
        disabled={!isOnline}
        onPress={pickFiles}
      />
      <Button
        variant="text"
        label="Type my lines instead"
        onPress={() => navigation.replace('RosterEditor')}
      />
    </>
  );
  return (
    <Screen title={TITLE} footer={footer}>
      {parse.isError ? <ImportFailure error={parse.error} /> : <ImportIntroduction />}
    </Screen>
  );
}

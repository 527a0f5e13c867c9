import { useState } from 'react';

import { RosterEditor } from './RosterEditor';
import { QueryState } from '../../../components/QueryState';
import { Screen } from '../../../components/Screen';
import {
  createEditDraft,
  createEmptyDraft,
  createReuseDraft,
  getDefaultEditDate,
  getDefaultStartDate,
} from '../../../domain/rosterDraft';
import { listRosters } from '../../../domain/rosterVersions';
import { useToday } from '../../../hooks/useNow';
import { usePatterns } from '../../../services/rosters.service';
import { useStoredDraft } from '../../../services/rostersDraft.service';
import { DraftGate } from '../DraftGate';
import { MissingRoster } from '../MissingRoster';

const TITLE = 'Roster lines';

/**
 * Opens the stored draft with `isResuming`, a new version of `patternId` at `lineNumber`, a copy
 * of it with `isReusing`, or else an empty roster, below the cause of `importErrorCode` if given.
 */
export function RosterEditorScreen({ route: { params = {} } }) {
  if (params.isResuming) return <ResumedEditor />;
  return (
    <DraftGate title={TITLE}>
      <NewEditor params={params} />
    </DraftGate>
  );
}

function PendingScreen({ query }) {
  return (
    <Screen title={TITLE}>
      <QueryState query={query}>{() => <MissingRoster />}</QueryState>
    </Screen>
  );
}

function ResumedEditor() {
  const query = useStoredDraft();
  if (!query.data) return <PendingScreen query={query} />;
  return <RosterEditor initialDraft={query.data} isStored />;
}

function createDraft({ patternId, lineNumber, isReusing }, patterns, today) {
  if (!patternId) {
    const hasRoster = patterns.length > 0;
    return createEmptyDraft(getDefaultStartDate({ today, hasRoster, firstWeekday: 0 }));
  }
  const pattern = patterns.find(({ id }) => id === patternId);
  if (!pattern) return null;
  const roster = listRosters(patterns, today).find(({ id }) => id === pattern.roster_id);
  if (isReusing) return createReuseDraft(pattern, roster, today);
  const from = getDefaultEditDate(pattern, { roster, lineNumber, today });
  return createEditDraft(pattern, { from, to: roster.to });
}

function NewEditor({ params }) {
  const today = useToday();
  const query = usePatterns();
  const [draft, setDraft] = useState();
  if (query.data && draft === undefined) setDraft(createDraft(params, query.data, today));

  if (!draft) return <PendingScreen query={query} />;
  return (
    <RosterEditor
      initialDraft={draft}
      initialLineIndex={params.lineNumber && params.lineNumber - 1}
      importErrorCode={params.importErrorCode}
    />
  );
}

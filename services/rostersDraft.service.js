// The one unsaved roster, which stays on the phone until it is saved or discarded.
import { useId } from 'react';

import { useLocalMutation, useLocalQuery } from './localQuery';
import { listAffectedShifts, writeShifts } from './rosters.service';
import { convertDraftToPattern, listDatedDays } from '../domain/rosterDraft';
import { listShiftWrites, planDatedImport, planPatternChange } from '../domain/rosterImportPlan';
import { isRepeatedImport } from '../domain/rosterVersions';

export const ROSTER_DRAFT_KEY = 'roster_draft';

/** Runs `load` once per mount, so that a screen does not reload a large draft as it is edited. */
function useSnapshot(load) {
  const key = ['snapshot', useId()];
  return useLocalQuery({ key, topics: [], load, gcTime: 0, structuralSharing: false });
}

/** `data` is the draft that was stored when the caller mounted, or null. */
export const useStoredDraft = () => useSnapshot(({ store }) => store.getValue(ROSTER_DRAFT_KEY));

/** Stores a draft, or discards it when given null. */
export const useStoreDraft = () =>
  useLocalMutation((writer, draft) => writer.setValue(ROSTER_DRAFT_KEY, draft));

/** Works out what saving `draft` would do. `reader` is a store or writer. */
export async function loadProposal(reader, draft, { userId, device }) {
  const patterns = await reader.list('roster_pattern');
  if (draft.kind === 'dated') {
    const datedDays = listDatedDays(draft);
    const period = { from: datedDays[0].date, to: datedDays.at(-1).date };
    const storedShifts = await listAffectedShifts(reader, period.from);
    const context = { userId, patterns, newPatterns: patterns, storedShifts };
    const plan = planDatedImport({ ...context, datedDays });
    return { ...context, draft, period, pattern: null, plan };
  }

  const id = device.crypto.createId();
  const pattern = convertDraftToPattern(draft, { id, patterns, now: Date.now() });
  const period = { from: pattern.effective_from, to: pattern.effective_to };
  const storedShifts = await listAffectedShifts(reader, period.from);
  const context = { userId, patterns, newPatterns: [...patterns, pattern], storedShifts };
  const isCorrection = Boolean(draft.original);
  const plan = planPatternChange({ ...context, from: period.from, isCorrection });
  return { ...context, draft, period, pattern, plan };
}

/** `data` is the proposal for the stored draft, or null without one. */
export const useProposal = () =>
  useSnapshot(async (account) => {
    const draft = await account.store.getValue(ROSTER_DRAFT_KEY);
    return draft && loadProposal(account.store, draft, account);
  });

/** Plans again inside the transaction, since a sync may have changed a shift since the preview. */
export async function saveRoster(writer, { draft, choices }, account) {
  const { patterns, pattern, plan } = await loadProposal(writer, draft, account);
  if (pattern && (draft.original || !isRepeatedImport(patterns, pattern))) {
    await writer.create('roster_pattern', pattern);
  }
  await writeShifts(writer, listShiftWrites(plan, choices));
  await writer.setValue(ROSTER_DRAFT_KEY, null);
}

export const useSaveRoster = () => useLocalMutation(saveRoster);

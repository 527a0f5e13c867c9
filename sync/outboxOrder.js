// Decides which queued mutations may be sent.
import { RECORD_TYPES } from './recordTypes';

/** Types with their own `upload` have their own queue, so a slow photo holds up no shift. */
export const PUSH_QUEUE = 'push';
export const getQueueName = (recordType) =>
  RECORD_TYPES[recordType].upload ? recordType : PUSH_QUEUE;

/**
 * Gives each mutation a `state`: `refused`; `blocked` behind a refused mutation of its record or a
 * dependency; `waiting` for a dependency in another queue; or `ready`.
 */
export function classifyMutations(mutations) {
  const lastMutationByRecordId = new Map();
  return mutations.map((mutation) => {
    const queue = getQueueName(mutation.record_type);
    const predecessors = [mutation.record_id, ...mutation.dependency_ids]
      .map((id) => lastMutationByRecordId.get(id))
      .filter(Boolean);
    const classified = { ...mutation, queue, state: getState(mutation, queue, predecessors) };
    lastMutationByRecordId.set(mutation.record_id, classified);
    return classified;
  });
}

function getState(mutation, queue, predecessors) {
  if (mutation.error_message) return 'refused';
  if (predecessors.some(({ state }) => state === 'refused' || state === 'blocked')) {
    return 'blocked';
  }
  if (predecessors.some((item) => item.state === 'waiting' || item.queue !== queue)) {
    return 'waiting';
  }
  return 'ready';
}

// A thread is addressed by `{ depot_id, driver_id }`. Its messages are numbered from 1 with no gaps.
import { addDays, getDatePart } from './calendar';
import { formatDate, formatDateWithYear, formatTime } from './format';
import { instantToWallClock } from './timeZone';

export const MAX_MESSAGE_LENGTH = 4000;

export const SEQUENCE_FIELDS = [
  'last_sequence',
  'driver_delivered_sequence',
  'driver_read_sequence',
  'admin_delivered_sequence',
  'admin_read_sequence',
];

export const getThreadKey = ({ depot_id, driver_id }) => `${depot_id}/${driver_id}`;

export const getMessageAddress = (message) => ({
  depot_id: message.depot_id,
  driver_id: message.thread_driver_id,
});

/** Returns the side of the thread that `userId` is on. */
export const getThreadRole = ({ driver_id }, userId) => (driver_id === userId ? 'driver' : 'admin');

const padNumber = (value) => String(value).padStart(10, '0');

/** Orders sent messages by sequence number, followed by unsent ones as they were written. */
export const getMessageSortKey = ({ sequence, queue_index }) =>
  sequence ? padNumber(sequence) : `~${padNumber(queue_index)}`;

/** Sequence numbers only rise, so the result is the same in whatever order events arrive. */
export const mergeThreadState = (thread, changes) => ({
  ...thread,
  ...changes,
  ...Object.fromEntries(
    SEQUENCE_FIELDS.map((name) => [name, Math.max(thread?.[name] ?? 0, changes[name] ?? 0)]),
  ),
});

/**
 * Returns the highest sequence number that a list of `limit` messages lacks, or null.
 * `messages` are the stored ones, newest first.
 */
export function findMissingSequence(messages, lastSequence, limit) {
  let expectedSequence = lastSequence;
  for (const { sequence } of messages) {
    if (sequence < expectedSequence) return expectedSequence;
    if (sequence === expectedSequence) expectedSequence -= 1;
  }
  return expectedSequence > 0 && messages.length < limit ? expectedSequence : null;
}

/**
 * Returns `refused`, `offline`, `sending`, `sent`, `delivered` or `read` for an outgoing message.
 * `refusedIds` are the queued records that the server refused.
 */
export function getDeliveryStatus(message, { thread, isOffline, refusedIds }) {
  if (!message.sequence) {
    if (refusedIds.includes(message.id) || refusedIds.includes(message.photo_id)) return 'refused';
    return isOffline ? 'offline' : 'sending';
  }
  const recipientRole = message.sender_role === 'driver' ? 'admin' : 'driver';
  if (thread?.[`${recipientRole}_read_sequence`] >= message.sequence) return 'read';
  return thread?.[`${recipientRole}_delivered_sequence`] >= message.sequence ? 'delivered' : 'sent';
}

/** `Today`, `Yesterday`, `Mon 25 Jan`, or with the year if it is not that of `today`. */
export function formatDayLabel(date, today) {
  if (date === today) return 'Today';
  if (date === addDays(today, -1)) return 'Yesterday';
  return date.slice(0, 4) === today.slice(0, 4) ? formatDate(date) : formatDateWithYear(date);
}

/** The time for a message sent today, and otherwise its day. */
export function formatInboxTime(sentAt, today, timeZone) {
  const wallClock = instantToWallClock(sentAt, timeZone);
  const date = getDatePart(wallClock);
  return date === today ? formatTime(wallClock) : formatDayLabel(date, today);
}

/** A photo is deleted with the account of the admin who sent it, which can empty a message. */
export const describeMessage = ({ body, photo_id }) =>
  body || (photo_id ? 'Photo' : 'Photo removed');

export const getDriverName = (driver) =>
  driver ? (driver.name ?? driver.employee_id) : 'Former member';

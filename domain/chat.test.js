import { findMissingSequence, formatDayLabel, getDeliveryStatus, mergeThreadState } from './chat';

it.each([
  { name: 'a complete thread', sequences: [3, 2, 1], last: 3, expected: null },
  { name: 'a full list', sequences: [9, 8, 7, 6], last: 9, expected: null },
  { name: 'newer messages', sequences: [2, 1], last: 5, expected: 5 },
  { name: 'a gap', sequences: [5, 2, 1], last: 5, expected: 4 },
  { name: 'older messages', sequences: [9, 8], last: 9, expected: 7 },
  { name: 'an unsent message', sequences: [undefined, 1], last: 1, expected: null },
])('finds missing sequence $expected for $name', ({ sequences, last, expected }) => {
  const messages = sequences.map((sequence) => ({ sequence }));

  expect(findMissingSequence(messages, last, 4)).toBe(expected);
});

it('keeps the higher sequence number when an old event arrives late', () => {
  const state = mergeThreadState({ admin_read_sequence: 5 }, { admin_read_sequence: 3 });

  expect(state.admin_read_sequence).toBe(5);
});

it.each([
  [{ sequence: 1 }, 'read'],
  [{ sequence: 2 }, 'delivered'],
  [{ sequence: 3 }, 'sent'],
  [{}, 'sending'],
  [{ id: 'refused-id' }, 'refused'],
  [{ photo_id: 'refused-id' }, 'refused'],
])('gives %j the status %s', (fields, expectedStatus) => {
  const thread = { admin_read_sequence: 1, admin_delivered_sequence: 2 };
  const message = { sender_role: 'driver', ...fields };

  expect(getDeliveryStatus(message, { thread, refusedIds: ['refused-id'] })).toBe(expectedStatus);
});

it.each([
  ['2027-01-11', 'Today'],
  ['2027-01-10', 'Yesterday'],
  ['2027-01-04', 'Mon 4 Jan'],
  ['2026-12-31', 'Thu 31 Dec 2026'],
])('labels %s as %s', (date, expectedLabel) => {
  expect(formatDayLabel(date, '2027-01-11')).toBe(expectedLabel);
});

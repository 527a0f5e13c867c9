import { CHAT_RECORD_TYPES } from './chat';
import { DRIVER_RECORD_TYPES } from './driver';
import { HOLIDAY_RECORD_TYPES } from './holidays';
import { LOG_RECORD_TYPES } from './log';

/**
 * @typedef {object} RecordType
 * @property {(record: object) => string} describe Names the record on the Uploads screen.
 * @property {(record: object) => [string, object?]} [getRoute] The screen that edits the record.
 * @property {(record: object) => string} [getSortKey] Orders lists and answers `from` and `to`.
 * @property {(record: object) => string | null} [getParentId] Answers `parentIds`.
 * @property {(record: object) => string[]} [getDependencyIds] Records that must upload first.
 * @property {string[][]} [fieldGroups] Fields that are sent together when one of them changes.
 * @property {(record: object) => object} [getRecoveryChanges] Replaces the values that the server
 *   would refuse when the record is uploaded again after a backup is restored.
 * @property {boolean} [isImmutable] The server refuses an update.
 * @property {boolean} [isServerOwned] Only the server writes it.
 * @property {(mutation: object, account: object) => Promise<object | null>} [upload] Sends one
 *   mutation in place of `POST /sync/push` and returns the server's record. It must be idempotent.
 */

/**
 * Every record type, with each listed after the types that it depends on.
 * @type {Record<string, RecordType>}
 */
export const RECORD_TYPES = {
  ...DRIVER_RECORD_TYPES,
  ...HOLIDAY_RECORD_TYPES,
  ...LOG_RECORD_TYPES,
  ...CHAT_RECORD_TYPES,
};

// Ids derived from what a record is about, so that two phones that create it agree.
import { v5 as createUuidV5 } from 'uuid';

export const deriveRecordId = (userId, ...keyParts) => createUuidV5(keyParts.join('/'), userId);

/** `index` is the shift's position among the roster's shifts on `date`. */
export const getRosterShiftId = (userId, date, index) =>
  deriveRecordId(userId, 'shift', date, index);

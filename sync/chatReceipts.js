import { getSocket } from './chatSocket';
import { saveLocalValue, selectLocalValue } from '../database/localValues';
import { getThreadKey, getThreadRole } from '../domain/chat';

const UNSENT_READS_KEY = 'chat_unsent_reads';

const sendReceipt = (account, type, { depot_id, driver_id, sequence }) =>
  getSocket(account).send({ type, depot_id, driver_id, sequence });

/** Tells the other side that this phone has `thread` up to `sequence`, unless it knows already. */
export function reportDelivery(account, thread, sequence) {
  if (sequence > thread[`${getThreadRole(thread, account.userId)}_delivered_sequence`]) {
    sendReceipt(account, 'message.delivered', { ...thread, sequence });
  }
}

/** Sends `newReceipts` with the stored read receipts, and stores those that cannot be sent yet. */
export const sendReadReceipts = (account, newReceipts = {}) =>
  account.store.transact(async (connection) => {
    const receipts = { ...(await selectLocalValue(connection, UNSENT_READS_KEY)), ...newReceipts };
    const unsent = Object.entries(receipts).filter(
      ([, receipt]) => !sendReceipt(account, 'message.read', receipt),
    );
    await saveLocalValue(connection, UNSENT_READS_KEY, Object.fromEntries(unsent));
  });

export const reportRead = (account, address, sequence) =>
  sendReadReceipts(account, { [getThreadKey(address)]: { ...address, sequence } });

import { getThreadKey, getThreadRole } from '../domain/chat';

export const getDraftKey = (address) => `chat_draft/${getThreadKey(address)}`;

/** Queues a message with its photo and clears the thread's draft, in `writer`'s transaction. */
export async function queueMessage(writer, { address, body, photo }, { userId }) {
  const [lastMessage] = await writer.list('message', {
    parentIds: [getThreadKey(address)],
    isDescending: true,
    limit: 1,
  });
  if (photo) await writer.create('photo', photo);
  await writer.create('message', {
    depot_id: address.depot_id,
    thread_driver_id: address.driver_id,
    sender_id: userId,
    sender_role: getThreadRole(address, userId),
    body: body.trim(),
    photo_id: photo?.id ?? null,
    sent_at: new Date().toISOString(),
    queue_index: (lastMessage?.queue_index ?? 0) + 1,
  });
  await writer.setValue(getDraftKey(address), null);
}

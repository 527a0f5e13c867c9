import truncate from 'lodash/truncate';

import {
  describeMessage,
  getMessageAddress,
  getMessageSortKey,
  getThreadKey,
} from '../../domain/chat';
import { uploadMessage } from '../chatSocket';

export const CHAT_RECORD_TYPES = {
  message: {
    describe: (message) => `Message: ${truncate(describeMessage(message), { length: 60 })}`,
    getSortKey: getMessageSortKey,
    getParentId: (message) => getThreadKey(getMessageAddress(message)),
    getDependencyIds: (message) => (message.photo_id ? [message.photo_id] : []),
    isImmutable: true,
    upload: uploadMessage,
  },
};

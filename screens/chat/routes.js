import { NewThreadScreen } from './NewThreadScreen';
import { ThreadScreen } from './ThreadScreen';

export const CHAT_ROUTES = { Thread: ThreadScreen, NewThread: NewThreadScreen };

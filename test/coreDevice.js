import { createHash, randomUUID } from 'node:crypto';

import { createSqlite } from './sqlite';
import { createEmitter } from '../domain/observable';

/** The adapters that storage and sync need, for Node. `network.emit(false)` goes offline. */
export function createCoreDevice() {
  const secureItems = new Map();
  return {
    sqlite: createSqlite(),
    network: createEmitter(),
    crypto: {
      createId: () => randomUUID(),
      hashText: async (text) => createHash('sha256').update(text).digest('hex'),
    },
    secureStorage: {
      getItem: async (key) => secureItems.get(key) ?? null,
      setItem: async (key, value) => secureItems.set(key, value),
    },
  };
}

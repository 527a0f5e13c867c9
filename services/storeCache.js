/** Returns `load(store)` memoised per store until one of `topics` changes or the load fails. */
export function memoizeUntilChange(topics, load) {
  const cachesByStore = new WeakMap();

  function createCache(store) {
    const cache = { result: null };
    store.subscribe((changedTopics) => {
      if (topics.some((topic) => changedTopics.has(topic))) cache.result = null;
    });
    return cache;
  }

  return (store) => {
    if (!cachesByStore.has(store)) cachesByStore.set(store, createCache(store));
    const cache = cachesByStore.get(store);
    cache.result ??= load(store).catch((error) => {
      cache.result = null;
      throw error;
    });
    return cache.result;
  };
}

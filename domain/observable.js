export function createEmitter() {
  const listeners = new Set();
  return {
    emit: (value) => [...listeners].forEach((listener) => listener(value)),
    subscribe(listener) {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
  };
}

/** Creates a value that `useSyncExternalStore` can follow. */
export function createObservable(initialValue) {
  const { emit, subscribe } = createEmitter();
  let value = initialValue;
  return {
    subscribe,
    getValue: () => value,
    setValue(nextValue) {
      value = nextValue;
      emit(value);
    },
  };
}

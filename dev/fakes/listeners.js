export function createListenerSet() {
  const listeners = new Set();
  return {
    /** Returns the function that removes `listener`. */
    addListener(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    callListeners: (...args) => [...listeners].forEach((listener) => listener(...args)),
  };
}

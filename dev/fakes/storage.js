/** Returns an AsyncStorage that keeps its values in `valueByKey`. */
export function createFakeStorage(valueByKey = new Map()) {
  return {
    valueByKey,
    getAllKeys: async () => [...valueByKey.keys()],
    getItem: async (key) => valueByKey.get(key) ?? null,
    setItem: async (key, value) => void valueByKey.set(key, value),
    removeItem: async (key) => void valueByKey.delete(key),
    multiRemove: async (keys) => keys.forEach((key) => valueByKey.delete(key)),
  };
}

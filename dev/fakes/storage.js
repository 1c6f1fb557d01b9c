const countBytes = (text) => new TextEncoder().encode(text).length;

/** Returns an AsyncStorage that keeps its values in `valueByKey`, and fails past its `limits`. */
export function createFakeStorage(valueByKey = new Map()) {
  // Android's limits. It can write a value that it then cannot read.
  const limits = { totalByteCount: 6_000_000, valueByteCount: 2_000_000 };
  const countStoredBytes = () => countBytes([...valueByKey].flat().join(''));

  return {
    getAllKeys: async () => [...valueByKey.keys()],
    async getItem(key) {
      const value = valueByKey.get(key) ?? null;
      if (value !== null && countBytes(value) > limits.valueByteCount) {
        throw new Error(`The value of ${key} exceeds ${limits.valueByteCount} bytes.`);
      }
      return value;
    },
    async setItem(key, value) {
      const replacedByteCount = valueByKey.has(key) ? countBytes(key + valueByKey.get(key)) : 0;
      const byteCount = countStoredBytes() - replacedByteCount + countBytes(key + value);
      if (byteCount > limits.totalByteCount) {
        throw new Error(`Writing ${key} would exceed ${limits.totalByteCount} bytes.`);
      }
      valueByKey.set(key, value);
    },
    removeItem: async (key) => void valueByKey.delete(key),
    multiRemove: async (keys) => keys.forEach((key) => valueByKey.delete(key)),

    valueByKey,
    limits,
    countStoredBytes,
  };
}

/** Returns the part of `storage` that belongs to one account, holding versioned JSON records. */
export function createAccountStorage(storage, userId) {
  const keyPrefix = `account/${userId}/`;

  async function listKeys(namePrefix) {
    const keys = await storage.getAllKeys();
    return keys.filter((key) => key.startsWith(keyPrefix + namePrefix));
  }

  return {
    /** Returns null if there is no record. Rejects if the record cannot be read. */
    async readRecord(name) {
      return JSON.parse(await storage.getItem(keyPrefix + name));
    },
    writeRecord: (name, record) => storage.setItem(keyPrefix + name, JSON.stringify(record)),
    removeRecord: (name) => storage.removeItem(keyPrefix + name),
    async listRecordNames(namePrefix) {
      return (await listKeys(namePrefix)).map((key) => key.slice(keyPrefix.length));
    },
    async removeRecords(namePrefix = '') {
      await storage.multiRemove(await listKeys(namePrefix));
    },
  };
}

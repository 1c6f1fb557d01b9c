/** Returns the part of `storage` that belongs to one account, holding versioned JSON records. */
export function createAccountStorage(storage, userId) {
  const keyPrefix = `account/${userId}/`;
  let isErased = false;

  async function listRecordNames(namePrefix) {
    const keys = await storage.getAllKeys();
    return keys
      .filter((key) => key.startsWith(keyPrefix + namePrefix))
      .map((key) => key.slice(keyPrefix.length));
  }

  async function removeNamedRecords(names) {
    if (names.length > 0) await storage.multiRemove(names.map((name) => keyPrefix + name));
  }

  async function removeRecords(namePrefix) {
    await removeNamedRecords(await listRecordNames(namePrefix));
  }

  return {
    /** Returns null if there is no record. Rejects if the record cannot be read. */
    async readRecord(name) {
      return JSON.parse(await storage.getItem(keyPrefix + name));
    },
    async writeRecord(name, record) {
      if (!isErased) await storage.setItem(keyPrefix + name, JSON.stringify(record));
    },
    listRecordNames,
    removeNamedRecords,
    removeRecords,
    /** Removes every record, and ignores later writes. */
    eraseAccount() {
      isErased = true;
      return removeRecords('');
    },
  };
}

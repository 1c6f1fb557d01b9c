/** Stores the queries that have `meta.isPersisted`, and restores them at the next start. */

const NAME_PREFIX = 'cache/';
const FORMAT_VERSION = 1;

export function createQueryPersistence(accountStorage, queryClient) {
  let lastWrite = Promise.resolve();

  async function restoreQueries() {
    for (const name of await accountStorage.listRecordNames(NAME_PREFIX)) {
      const record = await accountStorage.readRecord(name).catch(() => null);
      if (record?.formatVersion === FORMAT_VERSION) {
        queryClient.setQueryData(record.queryKey, record.data, { updatedAt: record.updatedAt });
      }
    }
    await queryClient.invalidateQueries();
  }

  function startPersisting() {
    return queryClient.getQueryCache().subscribe(({ type, action, query }) => {
      if (type !== 'updated' || action.type !== 'success' || !query.meta?.isPersisted) return;
      const { data, dataUpdatedAt: updatedAt } = query.state;
      const record = { formatVersion: FORMAT_VERSION, queryKey: query.queryKey, data, updatedAt };
      const name = NAME_PREFIX + query.queryHash;
      lastWrite = lastWrite.then(() => accountStorage.writeRecord(name, record)).catch(() => {});
    });
  }

  return {
    restoreQueries,
    startPersisting,
    waitForWrites: () => lastWrite,
    clearCache: () => lastWrite.then(() => accountStorage.removeRecords(NAME_PREFIX)),
  };
}

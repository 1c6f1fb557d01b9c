/**
 * Stores the queries that have `meta.isPersisted`, and restores them at the next start. Such a
 * query needs `gcTime: Infinity` unless it always has an observer. No storage failure leaves this
 * module: what the cache lacks is refetched.
 */
import { hashKey } from '@tanstack/react-query';

import {
  buildOrganizationEntry,
  buildQueryEntry,
  CACHE_FORMAT_VERSION,
  CACHE_PREFIX,
  CATALOG_INDEX_NAME,
  decodeOrganization,
  getOrganizationRecordName,
  selectEntriesWithinBudget,
} from './cacheRecords';

/**
 * @param {object} options
 * @param {unknown[]} options.catalogKey The query that is stored as one record per organization.
 * @param {string[]} options.essentialResources The first key segments of the queries dropped last.
 */
export function createQueryPersistence(
  accountStorage,
  queryClient,
  { catalogKey, essentialResources },
) {
  const catalogHash = hashKey(catalogKey);
  const snapshotByHash = new Map();
  /** What storage holds. The value is null for a record that is unusable or out of date. */
  const storedEntryByName = new Map();
  let lastWrite = Promise.resolve();
  let isWriteScheduled = false;

  /** Returns the result of `decodeRecord`, or null if the record is unusable. */
  async function readRecord(name, decodeRecord = (record) => record) {
    try {
      const record = await accountStorage.readRecord(name);
      return record.formatVersion === CACHE_FORMAT_VERSION ? decodeRecord(record) : null;
    } catch {
      return null;
    }
  }

  /** Returns whether the record was stored. */
  async function writeRecord(name, record) {
    try {
      await accountStorage.writeRecord(name, { formatVersion: CACHE_FORMAT_VERSION, ...record });
      return true;
    } catch {
      return false;
    }
  }

  async function removeRecords(names) {
    for (const name of names) storedEntryByName.delete(name);
    await accountStorage.removeNamedRecords(names).catch(() => {
      for (const name of names) storedEntryByName.set(name, null);
    });
  }

  function restoreSnapshot({ queryKey, data, updatedAt }) {
    snapshotByHash.set(hashKey(queryKey), { queryKey, data, updatedAt });
    queryClient.setQueryDefaults(queryKey, { gcTime: Infinity });
    queryClient.setQueryData(queryKey, data, { updatedAt });
  }

  async function restoreCatalog() {
    const index = await readRecord(CATALOG_INDEX_NAME);
    if (!Array.isArray(index?.organizationIds)) return;
    const results = await Promise.all(
      index.organizationIds.map((id) =>
        readRecord(getOrganizationRecordName(id), decodeOrganization),
      ),
    );
    const organizationById = {};
    for (const organization of results.filter(Boolean)) {
      organizationById[organization.id] = organization;
      const entry = buildOrganizationEntry(organization, true);
      storedEntryByName.set(entry.name, entry);
    }
    // With the cursor, the server would not send a missing organization again.
    const data = { cursor: results.includes(null) ? null : index.cursor, organizationById };
    restoreSnapshot({ queryKey: catalogKey, data, updatedAt: index.updatedAt });
  }

  async function restoreQuery(name) {
    const snapshot = await readRecord(name);
    if (!Array.isArray(snapshot?.queryKey) || !snapshot.data) return;
    restoreSnapshot(snapshot);
    storedEntryByName.set(name, buildQueryEntry(snapshot));
  }

  async function restoreQueries() {
    const names = await accountStorage.listRecordNames(CACHE_PREFIX).catch(() => []);
    for (const name of names) storedEntryByName.set(name, null);
    const queryNames = names.filter((name) => !name.startsWith(getOrganizationRecordName('')));
    await Promise.all([restoreCatalog(), ...queryNames.map(restoreQuery)]);
    await queryClient.invalidateQueries({ refetchType: 'none' });
  }

  /** Terms come last, so they are the first to be dropped. */
  function listEntriesByPriority(organizations) {
    const snapshots = [...snapshotByHash.values()]
      .filter((snapshot) => snapshot !== snapshotByHash.get(catalogHash))
      .sort((first, second) => second.updatedAt - first.updatedAt);
    const isEssential = ({ queryKey }) => essentialResources.includes(queryKey[0]);
    return [
      ...snapshots.filter(isEssential).map(buildQueryEntry),
      ...organizations.map((organization) => buildOrganizationEntry(organization, false)),
      ...snapshots.filter((snapshot) => !isEssential(snapshot)).map(buildQueryEntry),
      ...organizations.map((organization) => buildOrganizationEntry(organization, true)),
    ];
  }

  async function writeEntryIfChanged(entry) {
    const storedEntry = storedEntryByName.get(entry.name);
    if (storedEntry?.data === entry.data && storedEntry.hasTerms === entry.hasTerms) return;
    if (await writeRecord(entry.name, entry.buildRecord())) {
      storedEntryByName.set(entry.name, entry);
    } else {
      await removeRecords([entry.name]);
    }
  }

  /** Written after the organizations, so that the cursor is never ahead of them. */
  async function writeCatalogIndex({ data: { cursor, organizationById }, updatedAt }) {
    const organizationIds = Object.keys(organizationById);
    const isComplete = organizationIds.every((id) =>
      storedEntryByName.get(getOrganizationRecordName(id)),
    );
    const index = { cursor: isComplete ? cursor : null, organizationIds, updatedAt };
    await writeRecord(CATALOG_INDEX_NAME, index);
  }

  async function writeChangedRecords() {
    isWriteScheduled = false;
    const catalog = snapshotByHash.get(catalogHash);
    const organizations = Object.values(catalog?.data.organizationById ?? {});
    const entryByName = selectEntriesWithinBudget(listEntriesByPriority(organizations));
    await removeRecords(
      [...storedEntryByName.keys()].filter(
        (name) => name !== CATALOG_INDEX_NAME && !entryByName.has(name),
      ),
    );
    for (const entry of entryByName.values()) await writeEntryIfChanged(entry);
    if (catalog) await writeCatalogIndex(catalog);
  }

  function handleCacheEvent({ type, action, query }) {
    if (type !== 'updated' || action.type !== 'success') return;
    const { queryKey, queryHash, meta, state } = query;
    // A restored query has no `meta` until a screen observes it.
    if (!state.data || !(meta?.isPersisted || snapshotByHash.has(queryHash))) return;
    snapshotByHash.set(queryHash, { queryKey, data: state.data, updatedAt: state.dataUpdatedAt });
    if (isWriteScheduled) return;
    isWriteScheduled = true;
    lastWrite = lastWrite.then(writeChangedRecords);
  }

  return {
    restoreQueries,
    /** Returns the function that stops it. */
    startPersisting: () => queryClient.getQueryCache().subscribe(handleCacheEvent),
    waitForWrites: () => lastWrite,
    /** Empties the stored cache after the writes in flight. The queries in memory stay. */
    clearCache() {
      lastWrite = lastWrite.then(() => {
        storedEntryByName.clear();
        return accountStorage.removeRecords(CACHE_PREFIX).catch(() => {});
      });
      return lastWrite;
    },
  };
}

/**
 * The records of the cache, and which of them fit its size budget.
 *
 * @typedef {object} CacheEntry
 * @property {string} name
 * @property {object} data An entry whose `data` and `hasTerms` are unchanged is not written again.
 * @property {boolean} [hasTerms]
 * @property {() => object} buildRecord
 */

export const CACHE_PREFIX = 'cache/';
export const CATALOG_INDEX_NAME = `${CACHE_PREFIX}catalog`;
/** Increment it when the data of a persisted query changes shape. Other versions are refetched. */
export const CACHE_FORMAT_VERSION = 1;

// On Android, AsyncStorage holds 6 MB in all and cannot read a value over about 2 MB.
const CACHE_BUDGET_BYTES = 4_000_000;
const MAX_RECORD_BYTES = 1_900_000;

const byteCountsByData = new WeakMap();

export function getOrganizationRecordName(orgId) {
  return `${CACHE_PREFIX}organization/${orgId}`;
}

/** Stores the privileges as rows, because their field names would be half of the record. */
function encodeOrganization({ privileges, ...organization }, hasTerms) {
  const columnNames = Object.keys(privileges[0] ?? {});
  const rows = privileges.map((privilege) =>
    columnNames.map((name) => (name === 'terms' && !hasTerms ? null : privilege[name])),
  );
  return { organization, columnNames, rows };
}

export function decodeOrganization({ organization, columnNames, rows }) {
  const privileges = rows.map((row) =>
    Object.fromEntries(columnNames.map((name, index) => [name, row[index]])),
  );
  return { ...organization, privileges };
}

/** @returns {CacheEntry} */
export function buildOrganizationEntry(organization, hasTerms) {
  return {
    name: getOrganizationRecordName(organization.id),
    data: organization,
    hasTerms,
    buildRecord: () => encodeOrganization(organization, hasTerms),
  };
}

function selectFirstPage(data) {
  if (!data.pageParams) return data;
  return { pages: data.pages.slice(0, 1), pageParams: data.pageParams.slice(0, 1) };
}

/** @returns {CacheEntry} */
export function buildQueryEntry({ queryKey, data, updatedAt }) {
  return {
    name: `${CACHE_PREFIX}query/${JSON.stringify(queryKey)}`,
    data,
    buildRecord: () => ({ queryKey, data: selectFirstPage(data), updatedAt }),
  };
}

function countBytes({ data, hasTerms, buildRecord }) {
  if (!byteCountsByData.has(data)) byteCountsByData.set(data, new Map());
  const byteCountByHasTerms = byteCountsByData.get(data);
  if (!byteCountByHasTerms.has(hasTerms)) {
    const bytes = new TextEncoder().encode(JSON.stringify(buildRecord()));
    byteCountByHasTerms.set(hasTerms, bytes.length);
  }
  return byteCountByHasTerms.get(hasTerms);
}

/**
 * Returns the entries that fit, by name.
 *
 * @param {CacheEntry[]} entries By descending priority. A later entry replaces one of its name.
 */
export function selectEntriesWithinBudget(entries) {
  const entryByName = new Map();
  let totalByteCount = 0;
  for (const entry of entries) {
    const replacedEntry = entryByName.get(entry.name);
    const addedByteCount = countBytes(entry) - (replacedEntry ? countBytes(replacedEntry) : 0);
    const isWithinBudget = totalByteCount + addedByteCount <= CACHE_BUDGET_BYTES;
    if (isWithinBudget && countBytes(entry) <= MAX_RECORD_BYTES) {
      entryByName.set(entry.name, entry);
      totalByteCount += addedByteCount;
    }
  }
  return entryByName;
}

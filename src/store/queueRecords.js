/**
 * Stores each queued change as a record of its own, named by its sequence number. No record is
 * ever rewritten, so one that cannot be read costs no other and stays for a later start.
 */

const QUEUE_PREFIX = 'queue/';
const REPORTED_NAMES_RECORD = 'reportedQueueRecords';
/** A later version has to keep reading this one: the queue cannot be refetched. */
const FORMAT_VERSION = 1;

function parseSequenceNumber(name) {
  return Number(name.slice(QUEUE_PREFIX.length));
}

async function readChange(accountStorage, name) {
  const record = await accountStorage.readRecord(name).catch(() => null);
  return record?.formatVersion === FORMAT_VERSION && record.change?.body ? record.change : null;
}

/** Returns how many of `unreadableNames` no earlier start has counted. */
async function countNewUnreadableRecords(accountStorage, unreadableNames) {
  if (unreadableNames.length === 0) return 0;
  const record = await accountStorage.readRecord(REPORTED_NAMES_RECORD).catch(() => null);
  await accountStorage
    .writeRecord(REPORTED_NAMES_RECORD, { formatVersion: FORMAT_VERSION, names: unreadableNames })
    .catch(() => {});
  return unreadableNames.filter((name) => !record?.names?.includes(name)).length;
}

/** @param {() => Promise<void>} freeStorage Called before a failed write is tried again. */
export async function loadQueueRecords(accountStorage, freeStorage) {
  const names = await accountStorage.listRecordNames(QUEUE_PREFIX);
  names.sort((first, second) => parseSequenceNumber(first) - parseSequenceNumber(second));
  const results = await Promise.all(names.map((name) => readChange(accountStorage, name)));
  const unreadableNames = names.filter((_name, index) => !results[index]);
  const nameByChange = new WeakMap();
  results.forEach((change, index) => change && nameByChange.set(change, names[index]));
  let lastSequenceNumber = names.length > 0 ? parseSequenceNumber(names.at(-1)) : 0;
  let answeredNames = [];

  return {
    changes: results.filter(Boolean),
    countNewUnreadableRecords: () => countNewUnreadableRecords(accountStorage, unreadableNames),

    /** Rejects if `change` cannot be stored. It keeps its position when it is written again. */
    async writeChange(change) {
      if (!nameByChange.has(change)) nameByChange.set(change, QUEUE_PREFIX + ++lastSequenceNumber);
      const writeRecord = () =>
        accountStorage.writeRecord(nameByChange.get(change), {
          formatVersion: FORMAT_VERSION,
          change,
        });
      await writeRecord().catch(() => freeStorage().then(writeRecord));
    },

    /** A failed removal joins the next one, so that a restart never replays an older change alone. */
    async removeChange(change) {
      answeredNames.push(nameByChange.get(change));
      await accountStorage.removeNamedRecords(answeredNames).then(
        () => (answeredNames = []),
        () => {},
      );
    },
  };
}

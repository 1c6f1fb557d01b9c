/** The fire time of each date's notification. The system forgets one once it is dismissed. */

const RECORD_NAME = 'notificationLog';
const FORMAT_VERSION = 1;

/** Long enough for any time zone to have left the date. */
const RETENTION_MILLISECONDS = 2 * 86_400_000;

/** Returns the fire time of each date whose notification has recently been due. */
export async function loadNotifiedTimes(accountStorage, now) {
  const record = await accountStorage.readRecord(RECORD_NAME);
  const entries = Object.entries(record?.fireTimeByDate ?? {});
  return Object.fromEntries(
    entries.filter(([, fireTime]) => fireTime <= now && now - fireTime < RETENTION_MILLISECONDS),
  );
}

export function saveFireTimes(accountStorage, fireTimeByDate) {
  return accountStorage.writeRecord(RECORD_NAME, { formatVersion: FORMAT_VERSION, fireTimeByDate });
}

import { CATALOG_KEY } from './catalog';
import { MEMBERSHIPS_KEY } from './memberships';
import { writeNotifications } from './notificationWriter';
import { PROFILE_KEY } from './profile';
import { buildScheduleQuery, SCHEDULE_KEY } from './reminders';
import { runWithAccount } from './sharedAccount';
import { STATES_KEY } from './states';
import { createBenefitListBuilder } from '../domain/benefits';
import { getDateInTimeZone } from '../domain/calendarDates';
import { parseReminders, selectValidReminders } from '../domain/reminders';
import { applyStateChanges } from '../domain/stateChanges';

/** Returns null if the cache lacks one of the resources. */
function readCachedReminders({ queryClient, queue }, timeZone) {
  const keys = [SCHEDULE_KEY, PROFILE_KEY, MEMBERSHIPS_KEY, CATALOG_KEY, STATES_KEY];
  const resources = keys.map((queryKey) => queryClient.getQueryData(queryKey));
  if (resources.includes(undefined)) return null;

  const [schedule, { birthDate }, memberships, { organizationById }, states] = resources;
  const { stateByPrivilegeId } = applyStateChanges(states, queue.store.getState().changes);
  const benefits = createBenefitListBuilder()({
    memberships,
    organizationById,
    stateByPrivilegeId,
    birthDate,
    today: getDateInTimeZone(new Date(), timeZone),
  });
  return selectValidReminders(parseReminders(schedule, timeZone), benefits);
}

/**
 * The background task: syncs, then rebuilds the notifications. Without a connection it rebuilds
 * them from the cache, which moves the 60 pending dates forward.
 */
export function runReminderTask(services) {
  return runWithAccount(services, async (account) => {
    await account.syncAccount();
    await account.queryClient.prefetchQuery(buildScheduleQuery(account));
    const reminders = readCachedReminders(account, services.device.getTimeZone());
    if (reminders) await writeNotifications(services, account, reminders);
  });
}

import { CATALOG_KEY } from './catalog';
import { MEMBERSHIPS_KEY } from './memberships';
import { writeNotifications } from './notificationWriter';
import { PROFILE_KEY } from './profile';
import { buildScheduleQuery, SCHEDULE_KEY } from './reminders';
import { runWithAccount } from './sharedAccount';
import { STATES_KEY } from './states';
import { createBenefitListBuilder } from '../domain/benefits';
import { getDateInTimeZone } from '../domain/calendarDates';
import { applyMembershipChanges, applyProfileChanges } from '../domain/dateChanges';
import { parseReminders, selectValidReminders } from '../domain/reminders';
import { applyStateChanges } from '../domain/stateChanges';

/** Returns null if the cache lacks one of the resources. */
function readCachedReminders({ queryClient, queue }, timeZone) {
  const keys = [SCHEDULE_KEY, PROFILE_KEY, MEMBERSHIPS_KEY, CATALOG_KEY, STATES_KEY];
  const resources = keys.map((queryKey) => queryClient.getQueryData(queryKey));
  if (resources.includes(undefined)) return null;

  const [schedule, profile, memberships, { organizationById }, states] = resources;
  const { changes } = queue.store.getState();
  const benefits = createBenefitListBuilder()({
    memberships: applyMembershipChanges(memberships, changes),
    organizationById,
    stateByPrivilegeId: applyStateChanges(states, changes).stateByPrivilegeId,
    birthDate: applyProfileChanges(profile, changes).birthDate,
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

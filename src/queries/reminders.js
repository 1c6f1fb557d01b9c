import { useMutation, useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import { useBenefits } from './benefits';
import { useAccount } from './contexts';
import { fetchCalendarFile, fetchReminderSchedule, registerInstallation } from '../api/reminders';
import { parseReminders, selectValidReminders } from '../domain/reminders';
import { useServices } from '../services/context';

export const REMINDERS_KEY = ['reminders'];
export const SCHEDULE_KEY = [...REMINDERS_KEY, 'schedule'];
const INSTALLATION_KEY = ['installation'];
const INSTALLATION_RECORD_NAME = 'installation';
const FORMAT_VERSION = 1;

export function buildScheduleQuery({ client }) {
  return {
    queryKey: SCHEDULE_KEY,
    queryFn: async () => (await fetchReminderSchedule(client)).items,
    meta: { isPersisted: true },
  };
}

/**
 * Returns a query-like `{data, error}`. `data` is the cached schedule, the earliest first, less the
 * reminders that no longer hold. `privilegeId` limits it to one privilege.
 */
export function useReminders(privilegeId) {
  const { data: items, error } = useQuery(buildScheduleQuery(useAccount()));
  const benefitsQuery = useBenefits();
  const benefits = benefitsQuery.data?.benefits;
  const timeZone = useServices().device.getTimeZone();

  const schedule = useMemo(() => {
    const matches = privilegeId ? items?.filter((item) => item.privilegeId === privilegeId) : items;
    return matches && parseReminders(matches, timeZone);
  }, [items, privilegeId, timeZone]);
  const data = useMemo(
    () => schedule && benefits && selectValidReminders(schedule, benefits),
    [schedule, benefits],
  );
  return { data, error: error ?? benefitsQuery.error };
}

async function sendInstallationId({ client, accountStorage }, generateId) {
  const record = await accountStorage.readRecord(INSTALLATION_RECORD_NAME);
  const id = record?.id ?? generateId();
  if (!record) {
    await accountStorage.writeRecord(INSTALLATION_RECORD_NAME, {
      formatVersion: FORMAT_VERSION,
      id,
    });
  }
  await registerInstallation(client, id);
  return id;
}

/** Registers once for each start of the app. It is a query so that each sync retries a failure. */
export function useInstallationRegistration() {
  const account = useAccount();
  const { device } = useServices();
  useQuery({
    queryKey: INSTALLATION_KEY,
    queryFn: () => sendInstallationId(account, device.generateId),
    enabled: (query) => query.state.data === undefined,
  });
}

export function useShareCalendar() {
  const { client } = useAccount();
  const { sharing } = useServices();
  return useMutation({
    mutationFn: async () =>
      sharing.shareFile({
        name: 'perkbell-deadlines.ics',
        mimeType: 'text/calendar',
        content: await fetchCalendarFile(client),
      }),
  });
}

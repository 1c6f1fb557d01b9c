import { useQuery } from '@tanstack/react-query';
import { useCallback, useMemo } from 'react';

import { useBenefits } from './benefits';
import { useAccount, useToday } from './contexts';
import { useCurrentTime } from './currentTime';
import { usePagedQuery } from './pages';
import { REMINDERS_KEY, useReminders } from './reminders';
import { fetchReminderHistory } from '../api/reminders';
import { listPastReminders, listUnreadIds, selectRecentIds } from '../domain/reminderInbox';
import { parseReminders, selectUpcomingReminders } from '../domain/reminders';
import { useServices } from '../services/context';

const READ_IDS_KEY = ['readReminderIds'];
const READ_IDS_RECORD_NAME = 'readReminderIds';
const FORMAT_VERSION = 1;

function useReadIds() {
  const { accountStorage, queryClient } = useAccount();
  const today = useToday();
  const { data: readIds } = useQuery({
    queryKey: READ_IDS_KEY,
    queryFn: async () => (await accountStorage.readRecord(READ_IDS_RECORD_NAME))?.ids ?? [],
    staleTime: 'static',
  });

  const markAsRead = useCallback(
    (newIds) => {
      const ids = selectRecentIds([...queryClient.getQueryData(READ_IDS_KEY), ...newIds], today);
      queryClient.setQueryData(READ_IDS_KEY, ids);
      // A failed write only shows these reminders as unread again at the next start.
      accountStorage
        .writeRecord(READ_IDS_RECORD_NAME, { formatVersion: FORMAT_VERSION, ids })
        .catch(() => {});
    },
    [accountStorage, queryClient, today],
  );
  return { readIds, markAsRead };
}

/**
 * Returns `{past, upcoming, unreadIds, markAsRead}`. `past` and `upcoming` can each be passed to
 * `List` as its `query`, and have `reminders` once they are loaded.
 */
export function useReminderInbox() {
  const { client, syncAccount } = useAccount();
  const today = useToday();
  const now = useCurrentTime();
  const timeZone = useServices().device.getTimeZone();
  const organizationById = useBenefits().data?.organizationById;
  const { data: reminders, error } = useReminders();
  const { readIds, markAsRead } = useReadIds();
  const historyQuery = usePagedQuery({
    queryKey: [...REMINDERS_KEY, 'history'],
    fetchPage: (cursor) => fetchReminderHistory(client, cursor),
    meta: { isPersisted: true },
    gcTime: Infinity,
  });

  const { items } = historyQuery;
  const history = useMemo(() => items && parseReminders(items, timeZone), [items, timeZone]);
  const pastReminders = useMemo(
    () => history && listPastReminders({ history, reminders, organizationById, now }),
    [history, reminders, organizationById, now],
  );
  const upcomingReminders = useMemo(
    () => reminders && selectUpcomingReminders(reminders, now),
    [reminders, now],
  );
  const unreadIds = useMemo(
    () => (pastReminders && readIds ? listUnreadIds(pastReminders, readIds, today) : []),
    [pastReminders, readIds, today],
  );

  return {
    past: { ...historyQuery, refetch: syncAccount, reminders: pastReminders },
    upcoming: { error, refetch: syncAccount, reminders: upcomingReminders },
    unreadIds,
    markAsRead,
  };
}

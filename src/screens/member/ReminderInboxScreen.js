import { useIsFocused } from '@react-navigation/native';
import { useEffect, useMemo, useState } from 'react';

import { ReminderRow } from '../../components/reminders/ReminderRow';
import { Banner } from '../../components/ui/Banner';
import { EmptyState } from '../../components/ui/EmptyState';
import { IconButton } from '../../components/ui/IconButton';
import { List } from '../../components/ui/List';
import { Screen } from '../../components/ui/Screen';
import { SectionHeader } from '../../components/ui/SectionHeader';
import { SegmentedControl } from '../../components/ui/SegmentedControl';
import { groupByFireDate } from '../../domain/reminders';
import { useToday } from '../../queries/contexts';
import { useNotificationPermission } from '../../queries/notificationPermission';
import { useReminderInbox } from '../../queries/reminderInbox';
import { formatClockTime } from '../../text/dates';
import { formatDayHeading } from '../../text/reminders';

const TAB_OPTIONS = [
  { value: 'past', label: 'Past' },
  { value: 'upcoming', label: 'Upcoming' },
];

function listItems(reminders, today) {
  return groupByFireDate(reminders).flatMap((group) => [
    {
      id: group.date,
      type: 'header',
      title: formatDayHeading(group.date, today),
      detail: formatClockTime(group.reminders[0].fireTime),
    },
    ...group.reminders,
  ]);
}

/** Marks the reminders as read, and returns the IDs that were unread during this visit. */
function useMarkAsRead({ unreadIds, markAsRead }, isVisible) {
  const [newIds, setNewIds] = useState([]);
  const addedIds = unreadIds.filter((id) => !newIds.includes(id));
  if (addedIds.length > 0) setNewIds([...newIds, ...addedIds]);

  useEffect(() => {
    if (isVisible && unreadIds.length > 0) markAsRead(unreadIds);
  }, [isVisible, unreadIds, markAsRead]);
  return newIds;
}

function NotificationsOffBanner() {
  const { isOff, isBlocked, enableNotifications } = useNotificationPermission();
  if (!isOff) return null;
  return (
    <Banner
      icon="notifications-off"
      title="Notifications are off"
      message={`Turn them on ${isBlocked ? "in your phone's settings " : ''}to hear before a benefit ends.`}
      onPress={enableNotifications}
    />
  );
}

export function ReminderInboxScreen({ navigation, route }) {
  const inbox = useReminderInbox();
  const today = useToday();
  const tab = route.params?.tab ?? 'past';
  const selectTab = (value) => navigation.setParams({ tab: value });
  const newIds = useMarkAsRead(inbox, useIsFocused() && tab === 'past');
  const { reminders } = inbox[tab];
  const items = useMemo(() => reminders && listItems(reminders, today), [reminders, today]);

  const renderItem = ({ item }) =>
    item.type === 'header' ? (
      <SectionHeader title={item.title} detail={item.detail} />
    ) : (
      <ReminderRow reminder={item} isUnread={newIds.includes(item.id)} />
    );
  const emptyState =
    tab === 'past' ? (
      <EmptyState
        icon="notifications-outline"
        title="No reminders yet"
        message="When a benefit is about to end or has just renewed, you'll find it here."
        action={{ label: "See what's coming", onPress: () => selectTab('upcoming') }}
      />
    ) : (
      <EmptyState
        icon="calendar-outline"
        title="Nothing coming up"
        message="You have no reminders in the next 90 days. Add an organization to keep track of more benefits."
        action={{
          label: 'Add Organization',
          icon: 'add',
          onPress: () => navigation.navigate('AddOrganization'),
        }}
      />
    );
  const settingsButton = (
    <IconButton
      icon="options-outline"
      label="Reminder settings"
      onPress={() => navigation.navigate('Settings')}
    />
  );

  return (
    <Screen title="Reminders" actions={settingsButton}>
      <List
        query={inbox[tab]}
        items={items}
        renderItem={renderItem}
        emptyState={emptyState}
        header={
          <>
            <SegmentedControl options={TAB_OPTIONS} value={tab} onChange={selectTab} />
            <NotificationsOffBanner />
          </>
        }
      />
    </Screen>
  );
}

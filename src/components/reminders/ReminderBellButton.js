import { useNavigation } from '@react-navigation/native';

import { useReminderInbox } from '../../queries/reminderInbox';
import { IconButton } from '../ui/IconButton';

export function ReminderBellButton() {
  const navigation = useNavigation();
  const unreadCount = useReminderInbox().unreadIds.length;
  return (
    <IconButton
      icon="notifications-outline"
      label={unreadCount > 0 ? `Reminders, ${unreadCount} unread` : 'Reminders'}
      badgeCount={unreadCount}
      onPress={() => navigation.navigate('ReminderInbox')}
    />
  );
}

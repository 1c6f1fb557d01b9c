import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { EmailRemindersRow } from './EmailRemindersRow';
import { LeadDaysField } from './LeadDaysField';
import { hasQuietHours, QuietHoursSheet } from './QuietHoursSheet';
import { SPACING } from '../../constants/spacing';
import { useAuthMethods } from '../../queries/auth';
import { useNotificationPermission } from '../../queries/notificationPermission';
import { useProfile } from '../../queries/profile';
import { useShareCalendar } from '../../queries/reminders';
import { ShareFileRow } from '../settings/ShareFileRow';
import { ListRow, RowGroup } from '../ui/ListRow';
import { SectionLabel } from '../ui/SectionHeader';

export function ReminderSettings() {
  const profile = useProfile();
  const { isOff, isBlocked, enableNotifications } = useNotificationPermission();
  const canSendEmail = useAuthMethods()?.emailReminders;
  const calendarShare = useShareCalendar();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <SectionLabel style={styles.label}>Reminders</SectionLabel>
      <RowGroup>
        {isOff && (
          <ListRow
            icon="notifications-off-outline"
            title="Turn on notifications"
            subtitle={
              isBlocked ? "Allow them in your phone's settings" : 'Hear before a benefit ends'
            }
            onPress={enableNotifications}
          />
        )}
        <LeadDaysField />
        <ListRow
          icon="moon-outline"
          title="Quiet hours"
          subtitle={hasQuietHours(profile) ? `${profile.quietStart} – ${profile.quietEnd}` : 'Off'}
          onPress={() => setIsSheetOpen(true)}
        />
        {canSendEmail && profile.email && <EmailRemindersRow />}
        <ShareFileRow
          icon="calendar-outline"
          title="Add deadlines to my calendar"
          mutation={calendarShare}
          failureMessage="Your deadlines weren't added."
        />
      </RowGroup>
      {isSheetOpen && <QuietHoursSheet onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  label: { marginTop: SPACING.xs },
});

import { useState } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { LeadDaysField } from './LeadDaysField';
import { hasQuietHours, QuietHoursSheet } from './QuietHoursSheet';
import { SPACING } from '../../constants/spacing';
import { useNotificationPermission } from '../../queries/notificationPermission';
import { useProfile } from '../../queries/profile';
import { useShareCalendar } from '../../queries/reminders';
import { showToast } from '../../store/toastStore';
import { describeError } from '../../text/errors';
import { ListRow, RowGroup } from '../ui/ListRow';
import { SectionLabel } from '../ui/SectionHeader';
import { useColors } from '../ui/theme';

function CalendarRow() {
  const colors = useColors();
  const { mutate: shareCalendar, isPending } = useShareCalendar();
  const showError = (error) => showToast({ message: describeError(error), isError: true });
  return (
    <ListRow
      icon="calendar-outline"
      title="Add deadlines to my calendar"
      trailing={isPending ? <ActivityIndicator color={colors.accent} /> : undefined}
      isDisabled={isPending}
      aria-busy={isPending}
      onPress={() => shareCalendar(undefined, { onError: showError })}
    />
  );
}

export function ReminderSettings() {
  const profile = useProfile();
  const { isOff, isBlocked, enableNotifications } = useNotificationPermission();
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
        <CalendarRow />
      </RowGroup>
      {isSheetOpen && <QuietHoursSheet onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  label: { marginTop: SPACING.xs },
});

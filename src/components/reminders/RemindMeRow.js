import { selectUpcomingReminders } from '../../domain/reminders';
import { useCurrentTime } from '../../queries/currentTime';
import { useNotificationPermission } from '../../queries/notificationPermission';
import { useReminders } from '../../queries/reminders';
import { useStateActions } from '../../queries/stateActions';
import { joinDetails } from '../../text/counts';
import { formatFireTime } from '../../text/reminders';
import { SwitchRow } from '../ui/ListRow';

export function RemindMeRow({ benefit }) {
  const { setFlags } = useStateActions();
  const { data: reminders = [] } = useReminders(benefit.id);
  const [nextReminder] = selectUpcomingReminders(reminders, useCurrentTime());
  const { isOff } = useNotificationPermission();
  return (
    <SwitchRow
      icon="notifications-outline"
      title="Remind me"
      subtitle={
        nextReminder &&
        joinDetails(`Next: ${formatFireTime(nextReminder)}`, isOff && 'Notifications are off')
      }
      value={benefit.state.remind}
      onValueChange={(remind) => setFlags(benefit.privilege, { remind })}
    />
  );
}

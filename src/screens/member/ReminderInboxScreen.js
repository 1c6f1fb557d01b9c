import { Screen } from '../../components/ui/Screen';

export function ReminderInboxScreen() {
  return <Screen title="ReminderInbox" />;
}

export function ReminderBellButton() {
  return null;
}

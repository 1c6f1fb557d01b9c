import { listPastReminders, listUnreadIds } from './reminderInbox';
import { parseReminders } from './reminders';

const TODAY = '2027-03-10';
const now = Date.parse(`${TODAY}T12:00:00Z`);

function createReminders(...dueDates) {
  const items = dueDates.map((dueDate) => ({
    privilegeId: 'privilege',
    orgId: 'organization',
    organizationName: 'Larkfield Bank',
    dueDate,
    fireAt: `${dueDate}T10:00:00Z`,
    daysLeft: 1,
  }));
  return parseReminders(items, 'UTC');
}

test('a fired reminder that the history lacks is listed, newest first and without duplicates', () => {
  const pastReminders = listPastReminders({
    history: createReminders('2027-03-09', '2027-03-01'),
    reminders: createReminders('2027-03-09', TODAY, '2027-03-11'),
    now,
  });
  expect(pastReminders.map(({ dueDate }) => dueDate)).toEqual([TODAY, '2027-03-09', '2027-03-01']);
});

test('a reminder of an organization that is not cached keeps its name', () => {
  const [reminder] = listPastReminders({ history: createReminders(TODAY), now });
  expect(reminder.organization).toEqual({ name: 'Larkfield Bank' });
});

test('only the reminders of the last 14 days that are not read count as unread', () => {
  const reminders = createReminders(TODAY, '2027-02-24', '2027-02-23');
  expect(listUnreadIds(reminders, [reminders[0].id], TODAY)).toEqual([reminders[1].id]);
});

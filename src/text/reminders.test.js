import { formatDate } from './dates';
import { describeReminderEvent, formatNotification } from './reminders';

const TODAY = '2027-03-10';

function createReminder(kind, eventDate, privilegeTitle = 'Dining credit') {
  return { kind, eventDate, privilegeTitle, fireDate: TODAY, organization: { name: 'Larkfield' } };
}

test.each([
  ['expiry', '2027-03-15', 'Ends in 5 days'],
  ['expiry', '2027-03-11', 'Ends tomorrow'],
  ['reset', TODAY, 'Resets today'],
  ['renewal', TODAY, 'Renewed today'],
  ['renewal', '2027-03-09', 'Renewed yesterday'],
])('a notification for %s on %s is titled "%s"', (kind, eventDate, title) => {
  expect(formatNotification([createReminder(kind, eventDate)])).toEqual({
    title,
    body: 'Dining credit · Larkfield',
  });
});

test.each([
  [['expiry', 'reset'], '2 benefits end soon'],
  [['renewal', 'renewal'], '2 benefits renewed'],
  [['expiry', 'renewal'], '2 benefits need a look'],
])('a group of %j is titled "%s"', (kinds, title) => {
  expect(formatNotification(kinds.map((kind) => createReminder(kind, TODAY))).title).toBe(title);
});

test('a group names the most urgent benefit first', () => {
  const { body } = formatNotification([
    createReminder('expiry', '2027-03-15', 'Airport lounge'),
    createReminder('expiry', '2027-03-11', 'Museum pass'),
  ]);
  expect(body).toBe('Museum pass, Airport lounge');
});

test.each([
  ['expiry', '2027-03-11', 'Ends tomorrow'],
  ['expiry', '2027-03-01', `Ended ${formatDate('2027-03-01', TODAY)}`],
  ['reset', '2027-03-31', `Use by ${formatDate('2027-03-31', TODAY)}`],
  ['renewal', TODAY, 'Renews today'],
])('the inbox describes %s on %s as "%s"', (kind, eventDate, label) => {
  expect(describeReminderEvent({ kind, eventDate }, TODAY).label).toBe(label);
});

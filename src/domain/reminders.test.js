import { addCalendarDays } from './calendarDates';
import { parseReminders, planNotifications, selectValidReminders } from './reminders';
import { createBenefit, TODAY } from '../../tests/support/benefits';

const NOW = Date.parse(`${TODAY}T08:00:00Z`);
const MONTHLY_FIELDS = { renewPeriod: 'monthly', usesPerPeriod: 1 };

function createItem(dueDate, fields) {
  return { kind: 'expiry', daysLeft: 5, dueDate, fireAt: `${dueDate}T10:00:00Z`, ...fields };
}

function listValidDates(benefit, ...items) {
  const schedule = parseReminders(
    items.map((item) => ({ ...item, privilegeId: benefit.id })),
    'UTC',
  );
  return selectValidReminders(schedule, [benefit]).map(({ dueDate }) => dueDate);
}

function planDates(items, { now = NOW, notifiedDates = [] } = {}) {
  return planNotifications(parseReminders(items, 'UTC'), now, notifiedDates).map(
    ({ date }) => date,
  );
}

describe('parseReminders', () => {
  test.each([
    ['Pacific/Auckland', '2027-03-11'],
    ['Pacific/Honolulu', '2027-03-10'],
  ])('in %s, the fire date of 21:00 UTC is %s', (timeZone, expectedDate) => {
    const item = createItem('2027-03-10', { fireAt: '2027-03-10T21:00:00Z' });
    expect(parseReminders([item], timeZone)[0].fireDate).toBe(expectedDate);
  });
});

describe('selectValidReminders', () => {
  const expiryItem = createItem('2027-03-15');

  test('a reminder of a benefit that is available on its due date is kept', () => {
    const benefit = createBenefit({ validTo: '2027-03-20' });
    expect(listValidDates(benefit, expiryItem)).toEqual(['2027-03-15']);
  });

  test.each([
    ['is used up', { usesPerPeriod: 1, uses: [{}] }],
    ['is hidden', { state: { dismissed: true } }],
    ['has Remind me off', { state: { remind: false } }],
    ['is archived', { status: 'archived' }],
    ['is for another tier', { eligibleTiers: ['Gold'] }],
    ['has a new end date', { validTo: '2027-03-25' }],
  ])('a reminder is dropped if the benefit %s', (_description, fields) => {
    const benefit = createBenefit({ validTo: '2027-03-20', ...fields });
    expect(listValidDates(benefit, expiryItem)).toEqual([]);
  });

  test('a reminder is dropped once its membership is removed', () => {
    const schedule = parseReminders([{ ...expiryItem, privilegeId: 'removed' }], 'UTC');
    expect(selectValidReminders(schedule, [])).toEqual([]);
  });

  test('with one of two uses left, the reminder is kept', () => {
    const benefit = createBenefit({ validTo: '2027-03-20', usesPerPeriod: 2, uses: [{}] });
    expect(listValidDates(benefit, expiryItem)).toEqual(['2027-03-15']);
  });

  test('a benefit used this month loses its reset reminder and keeps those of next month', () => {
    const dates = listValidDates(
      createBenefit({ ...MONTHLY_FIELDS, uses: [{}] }),
      createItem('2027-03-26', { kind: 'reset' }),
      createItem('2027-04-01', { kind: 'renewal', daysLeft: 0 }),
      createItem('2027-04-25', { kind: 'reset' }),
    );
    expect(dates).toEqual(['2027-04-01', '2027-04-25']);
  });

  test('a last-day reminder that quiet hours postpone past the end is dropped', () => {
    const item = createItem('2027-03-20', { daysLeft: 0, fireAt: '2027-03-21T07:00:00Z' });
    expect(listValidDates(createBenefit({ validTo: '2027-03-20' }), item)).toEqual([]);
  });
});

describe('planNotifications', () => {
  test('the reminders of one date become one notification', () => {
    const items = [createItem('2027-03-11'), createItem('2027-03-11'), createItem('2027-03-12')];
    const groups = planNotifications(parseReminders(items, 'UTC'), NOW, []);
    expect(groups.map(({ reminders }) => reminders.length)).toEqual([2, 1]);
  });

  test('a reminder whose time has come is not planned', () => {
    const now = Date.parse(`${TODAY}T10:00:00Z`);
    expect(planDates([createItem(TODAY), createItem('2027-03-11')], { now })).toEqual([
      '2027-03-11',
    ]);
  });

  test('a notified date is not planned', () => {
    expect(planDates([createItem(TODAY)], { notifiedDates: [TODAY] })).toEqual([]);
  });

  test('of 90 dates, the first 60 are planned', () => {
    const dates = Array.from({ length: 90 }, (_, index) => addCalendarDays(TODAY, index));
    expect(planDates(dates.map((date) => createItem(date)))).toEqual(dates.slice(0, 60));
  });
});

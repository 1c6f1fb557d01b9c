import {
  evaluateOnDate,
  findAmountError,
  findEarlierUsageDate,
  findUsageDateError,
} from './usageEntry';
import { createBenefit } from '../../tests/support/benefits';

// Today is Wednesday, 10 March 2027.
const MONTHLY = { renewPeriod: 'monthly' };
const USED_IN_FEBRUARY = { ...MONTHLY, usesPerPeriod: 1, uses: [{ usageDate: '2027-02-20' }] };

describe('findUsageDateError', () => {
  test.each([
    ['tomorrow', {}, '2027-03-11', 'date_in_future'],
    ['a date before validFrom', {}, '2025-12-31', 'outside_period'],
    ['a date after validTo', { validTo: '2027-02-28' }, '2027-03-01', 'outside_period'],
    ['a date between two windows', { ...MONTHLY, windowDays: 5 }, '2027-02-06', 'outside_period'],
    ['a date in a period that is used up', USED_IN_FEBRUARY, '2027-02-03', 'period_exhausted'],
    ['an earlier date on another weekday', { validWeekdays: [7] }, '2027-03-08', 'invalid_weekday'],
    ['an earlier date on a valid weekday', { validWeekdays: [7] }, '2027-03-07', null],
    ['today on another weekday', { validWeekdays: [7] }, '2027-03-10', null],
    ['a date in an unused period', USED_IN_FEBRUARY, '2027-01-31', null],
    ['the last day of an expired privilege', { validTo: '2027-02-28' }, '2027-02-28', null],
  ])('%s', (_name, fields, date, expectedCode) => {
    expect(findUsageDateError(createBenefit(fields), date)).toBe(expectedCode);
  });
});

describe('findEarlierUsageDate', () => {
  test.each([
    ['is yesterday without limits', {}, '2027-03-09'],
    ['is the last day of an expired privilege', { validTo: '2027-01-15' }, '2027-01-15'],
    ['is the last day of the latest window', { ...MONTHLY, windowDays: 5 }, '2027-03-05'],
    ['is the latest valid weekday', { validWeekdays: [5] }, '2027-03-05'],
    ['skips a period that is used up', { ...MONTHLY, usesPerPeriod: 1, uses: [{}] }, '2027-02-28'],
    ['is null when the only use is taken', { usesPerPeriod: 1, uses: [{}] }, null],
    ['is null on the first valid day', { validFrom: '2027-03-10' }, null],
    ['is null without the anchor date', { renewPeriod: 'yearly', renewAnchor: 'birth_date' }, null],
    ['is null for another tier', { eligibleTiers: ['Gold'] }, null],
  ])('%s', (_name, fields, expectedDate) => {
    expect(findEarlierUsageDate(createBenefit(fields))).toBe(expectedDate);
  });
});

test("the balance on an earlier date is that of the date's period", () => {
  const uses = [{ usageDate: '2027-02-20', amount: 300 }, { amount: 900 }];
  const benefit = createBenefit({ ...MONTHLY, isCredit: true, valueAmount: 1000, uses });

  expect(evaluateOnDate(benefit, '2027-02-10').remainingAmount).toBe(700);
});

test.each([
  [null, 'invalid_amount'],
  [0, 'zero_amount'],
  [1001, 'above_balance'],
  [1000, null],
])('an amount of %s against a balance of 1000 has the error %s', (amount, expectedCode) => {
  expect(findAmountError(amount, 1000)).toBe(expectedCode);
});

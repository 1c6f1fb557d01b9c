import { describeBenefitBadges, describeRemainingUses } from './badges';
import { createBenefit } from '../../tests/support/benefits';

const MONTHLY = { validFrom: '2027-01-01', renewPeriod: 'monthly', usesPerPeriod: 1 };

test.each([
  [['Last day'], { validTo: '2027-03-10' }],
  [['Last 5 days'], { validTo: '2027-03-14' }],
  [['Starts in 1 day'], { validFrom: '2027-03-11' }],
  [['Renews in 22 days'], { ...MONTHLY, uses: [{}] }],
  [['Resets in 22 days'], MONTHLY],
  [['5 days left'], { ...MONTHLY, windowDays: 14 }],
  [
    ['Last 6 days', 'Resets in 2 days'],
    { ...MONTHLY, validFrom: '2027-01-12', validTo: '2027-03-15' },
  ],
  [['Used'], { usesPerPeriod: 1, uses: [{}] }],
  [['Add your date'], { renewAnchor: 'membership_start_date' }],
  [['Ongoing'], {}],
  [['No longer offered'], { status: 'archived' }],
  [['Hidden'], { state: { dismissed: true } }],
])('the badges read %j', (expectedLabels, fields) => {
  expect(describeBenefitBadges(createBenefit(fields)).map(({ label }) => label)).toEqual(
    expectedLabels,
  );
});

test.each([
  ['2027-03-12', 'urgent'],
  ['2027-03-13', 'warning'],
])('a benefit that ends on %s has the %s tone', (validTo, expectedTone) => {
  expect(describeBenefitBadges(createBenefit({ validTo }))[0].tone).toBe(expectedTone);
});

test('a benefit with several uses says how many are left', () => {
  expect(describeRemainingUses(createBenefit({ usesPerPeriod: 4, uses: [{}] }))).toBe(
    '3 of 4 left',
  );
});

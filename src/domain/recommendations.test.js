import { parseCalendarDate } from './calendarDates';
import { buildRecommendations, findTopCategory, scoreBenefit } from './recommendations';
import { createBenefit, TODAY } from '../../tests/support/benefits';

const NO_CONTEXT = { topCategory: null, nearbyPrivilegeIds: new Set() };
const USED_ONCE = { uses: [{}] };
const ENDED = { validTo: '2027-03-01' };

const publishOn = (date) => ({ publishedAt: parseCalendarDate(date).toISOString() });
const getTitle = ({ privilege }) => privilege.title;

function buildSections(...fieldsList) {
  const benefits = fieldsList.map(createBenefit);
  return buildRecommendations({
    benefits,
    offerClickTotals: [],
    nearbyPrivilegeIds: new Set(),
    today: TODAY,
  });
}

describe('the score', () => {
  test('gives 3 to a privilege published in the last 14 days', () => {
    expect(
      scoreBenefit(createBenefit({ ...USED_ONCE, ...publishOn('2027-02-25') }), NO_CONTEXT).score,
    ).toBe(3);
  });

  test('gives nothing to a used privilege published 14 days ago', () => {
    expect(
      scoreBenefit(createBenefit({ ...USED_ONCE, ...publishOn('2027-02-24') }), NO_CONTEXT).score,
    ).toBe(0);
  });

  test('gives 2 to an unused privilege', () => {
    expect(scoreBenefit(createBenefit(), NO_CONTEXT).score).toBe(2);
  });

  test('gives 2 to the top category', () => {
    expect(
      scoreBenefit(createBenefit(USED_ONCE), { ...NO_CONTEXT, topCategory: 'food' }).score,
    ).toBe(2);
  });

  test('gives 1 to a privilege within 5 km', () => {
    const benefit = createBenefit(USED_ONCE);

    expect(
      scoreBenefit(benefit, { ...NO_CONTEXT, nearbyPrivilegeIds: new Set([benefit.id]) }).score,
    ).toBe(1);
  });
});

test('the top category has the most taps, and a tie goes to the latest tap', () => {
  const totals = [
    { category: 'food', clickCount: 2, lastClickedAt: '2027-03-01T00:00:00Z' },
    { category: 'travel', clickCount: 2, lastClickedAt: '2027-03-02T00:00:00Z' },
    { category: 'sports', clickCount: 1, lastClickedAt: '2027-03-03T00:00:00Z' },
  ];

  expect(findTopCategory(totals)).toBe('travel');
});

test('ranking is by score, then earliest end with none last, then title', () => {
  const { unusedItems } = buildSections(
    { title: 'B ongoing' },
    { title: 'A ongoing' },
    { title: 'Ends', validTo: '2027-12-31' },
    { title: 'New', ...publishOn(TODAY) },
  );

  expect(unusedItems.map(({ benefit }) => getTitle(benefit))).toEqual([
    'New',
    'Ends',
    'A ongoing',
    'B ongoing',
  ]);
});

test('a hidden privilege is not recommended', () => {
  expect(buildSections({ state: { dismissed: true }, ...publishOn(TODAY) })).toEqual({
    newItems: [],
    unusedItems: [],
    expiredItems: [],
  });
});

test('a recently expired privilege gets three available alternatives of its category', () => {
  const { expiredItems } = buildSections(
    ENDED,
    { title: 'Another category', category: 'travel' },
    { title: 'A used up', usesPerPeriod: 1, ...USED_ONCE },
    ...['D', 'C', 'B', 'A'].map((title) => ({ title })),
  );

  expect(expiredItems.map(({ alternatives }) => alternatives.map(getTitle))).toEqual([
    ['A', 'B', 'C'],
  ]);
});

test.each([
  ['was used', { uses: [{ usageDate: '2027-02-01' }] }],
  ['lacks its date', { renewPeriod: 'yearly', renewAnchor: 'birth_date' }],
  ['ended before the membership began', { membership: { membershipStartDate: '2027-03-05' } }],
  [
    'had its window before it was offered',
    {
      validFrom: '2027-02-25',
      renewAnchor: 'membership_start_date',
      windowDays: 10,
      membership: { membershipStartDate: '2027-02-10' },
    },
  ],
])('an ended privilege that %s is not recently expired', (_description, fields) => {
  expect(buildSections({ ...ENDED, ...fields }).expiredItems).toEqual([]);
});

import { listUses, summarizeLastYear, summarizeValue } from './savings';
import { createBenefit, TODAY } from '../../tests/support/benefits';

function getOnlyTotal(fields) {
  const [total] = summarizeValue([createBenefit(fields)], TODAY).totals;
  return total;
}

describe('left to use', () => {
  test.each([
    ['the balance of a credit', { isCredit: true, uses: [{ amount: 465 }] }, 535],
    ['the value of each remaining use', { usesPerPeriod: 4, uses: [{}] }, 3000],
    ['one use of an unlimited, unused privilege', {}, 1000],
    ['nothing of an unlimited privilege that was used', { uses: [{}] }, 0],
  ])('counts %s', (_description, fields, expectedAmount) => {
    expect(getOnlyTotal({ valueAmount: 1000, ...fields }).remainingAmount).toBe(expectedAmount);
  });

  test.each([
    ['hidden', { state: { dismissed: true } }],
    ['expired', { validTo: '2027-01-01' }],
    ['upcoming', { validFrom: '2027-06-01' }],
    ['archived', { status: 'archived' }],
    ['for another tier', { eligibleTiers: ['Gold'] }],
  ])('leaves out a privilege that is %s', (_description, fields) => {
    expect(getOnlyTotal({ valueAmount: 1000, ...fields })).toBeUndefined();
  });
});

describe('saved this year', () => {
  test('uses the value that the event had when it was made', () => {
    expect(getOnlyTotal({ valueAmount: 9900, uses: [{ valueAmount: 1400 }] }).savedAmount).toBe(
      1400,
    );
  });

  test('leaves out undone uses and earlier years', () => {
    const uses = [{ isReverted: true }, { usageDate: '2026-12-31' }];

    expect(getOnlyTotal({ valueAmount: 1000, uses }).savedAmount).toBe(0);
  });

  test('keeps the uses of an archived privilege', () => {
    expect(getOnlyTotal({ valueAmount: 1000, status: 'archived', uses: [{}] }).savedAmount).toBe(
      1000,
    );
  });
});

test('each currency has its own total, the most frequent first', () => {
  const benefits = [
    createBenefit({ valueAmount: 500, currency: 'JPY' }),
    createBenefit({ valueAmount: 1000, currency: 'KWD' }),
    createBenefit({ valueAmount: 2000, currency: 'KWD' }),
  ];

  expect(summarizeValue(benefits, TODAY).totals).toEqual([
    { currency: 'KWD', remainingAmount: 3000, savedAmount: 0 },
    { currency: 'JPY', remainingAmount: 500, savedAmount: 0 },
  ]);
});

test('the last year has twelve months, ending with the current one', () => {
  const uses = ['2026-03-31', '2026-04-01', TODAY].map((usageDate) => ({ usageDate }));

  const { months } = summarizeLastYear(
    listUses([createBenefit({ valueAmount: 100, uses })]),
    'USD',
    TODAY,
  );

  expect(months.map(({ total }) => total)).toEqual([100, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 100]);
});

test('organizations are ranked by what they saved', () => {
  const createUsedBenefit = (name, valueAmount) =>
    createBenefit({
      valueAmount,
      uses: [{}],
      organization: { id: name, name, status: 'published' },
    });
  const uses = listUses([createUsedBenefit('Ember', 100), createUsedBenefit('Alder', 900)]);

  const { organizations } = summarizeLastYear(uses, 'USD', TODAY);

  expect(organizations.map(({ organization }) => organization.name)).toEqual(['Alder', 'Ember']);
});

import { searchBenefits } from './benefitSearch';
import { createBenefit } from '../../tests/support/benefits';

const BENEFIT = createBenefit({
  title: 'Décathlon voucher',
  ruleSummary: ['Only in München, Große Straße'],
  organization: { id: 'organization', name: 'Ørsted', status: 'published' },
});

test.each(['decathlon', 'MUNCHEN', 'orsted', 'strasse', 'munchen vouch'])(
  '%j finds the benefit',
  (queryText) => {
    expect(searchBenefits([BENEFIT], queryText)).toEqual([BENEFIT]);
  },
);

test.each(['voucher berlin', '.*'])('%j finds nothing', (queryText) => {
  expect(searchBenefits([BENEFIT], queryText)).toEqual([]);
});

test('usable benefits come before used ones', () => {
  const usedBenefit = createBenefit({ usesPerPeriod: 1, uses: [{}] });
  const usableBenefit = createBenefit();

  expect(searchBenefits([usedBenefit, usableBenefit], 'privilege')).toEqual([
    usableBenefit,
    usedBenefit,
  ]);
});

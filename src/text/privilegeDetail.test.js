import { describeAllowance } from './privilegeDetail';
import { createBenefit } from '../../tests/support/benefits';
import { formatMoney } from '../domain/money';

const PARTLY_SPENT_CREDIT = { isCredit: true, valueAmount: 1000, uses: [{ amount: 400 }] };

test('a partly spent credit shows its balance', () => {
  expect(describeAllowance(createBenefit(PARTLY_SPENT_CREDIT))).toMatchObject({
    headline: `${formatMoney(600, 'USD')} left`,
    fraction: 0.6,
  });
});

test('a credit that has reached its use limit shows nothing left', () => {
  const benefit = createBenefit({ ...PARTLY_SPENT_CREDIT, usesPerPeriod: 1 });

  expect(describeAllowance(benefit)).toMatchObject({
    headline: `${formatMoney(0, 'USD')} left`,
    fraction: 0,
  });
});

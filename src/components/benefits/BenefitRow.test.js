import { render, screen } from '@testing-library/react-native';

import { BenefitCard } from './BenefitRow';
import { createBenefit } from '../../../tests/support/benefits';
import { ServicesContext } from '../../services/context';

const LONG_TITLE =
  'Complimentary roadside assistance and towing for all members and their household';

function renderCard(fields) {
  render(
    <ServicesContext value={{ apiUrl: '' }}>
      <BenefitCard benefit={createBenefit(fields)} onPress={jest.fn()} />
    </ServicesContext>,
  );
}

test('a row reads as one sentence', () => {
  renderCard({
    title: 'Lounge visits',
    ruleSummary: ['One guest'],
    valueAmount: 3500,
    usesPerPeriod: 4,
    uses: [{}],
  });

  expect(screen.getByRole('button')).toHaveAccessibleName(
    /^Lounge visits, Larkfield Bank, \D*105\D*, Ongoing, 3 of 4 left, One guest$/,
  );
});

test('an 80-character title and its badge scale to 200% with no limit on their lines', () => {
  renderCard({ title: LONG_TITLE, validTo: '2027-03-14' });

  for (const text of [LONG_TITLE, 'Last 5 days']) {
    expect(screen.getByText(text)).toHaveProp('maxFontSizeMultiplier', 2);
    expect(screen.getByText(text)).not.toHaveProp('numberOfLines');
  }
});

import { screen } from '@testing-library/react-native';

import { addCalendarMonths } from '../../src/domain/calendarDates';
import { pressButton, renderApp } from '../support/renderApp';
import { createMemberWithPrivileges, getDateFromToday } from '../support/server';

test('Use limit: the one use of a month leads to "Renews in N days", counted to the anniversary', async () => {
  const { member } = await createMemberWithPrivileges({
    title: 'A free drink',
    // Four years earlier, every day of the month exists, even 29 February.
    validFrom: addCalendarMonths(getDateFromToday(17), -48),
    renewPeriod: 'monthly',
    usesPerPeriod: 1,
  });
  await renderApp({ member });
  await pressButton(/^A free drink/);

  await pressButton('Mark as used');

  expect(await screen.findByText('Renews in 17 days')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Mark as used' })).not.toBeOnTheScreen();
});

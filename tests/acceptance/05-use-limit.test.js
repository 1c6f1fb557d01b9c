import { screen } from '@testing-library/react-native';

import { pressButton, renderApp, setCurrentTime } from '../support/renderApp';
import { createMemberWithPrivileges } from '../support/server';

test('Use limit: the one use of a month leads to "Renews in N days", counted to the anniversary', async () => {
  const { member } = await createMemberWithPrivileges({
    title: 'A free drink',
    validFrom: '2023-11-27',
    renewPeriod: 'monthly',
    usesPerPeriod: 1,
  });
  setCurrentTime('2024-03-10T12:00');
  await renderApp({ member });
  await pressButton(/^A free drink/);

  await pressButton('Mark as used');

  expect(await screen.findByText('Renews in 17 days')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Mark as used' })).not.toBeOnTheScreen();
});

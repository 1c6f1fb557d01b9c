import { screen } from '@testing-library/react-native';

import { pressTab, renderApp } from '../support/renderApp';
import { createMemberWithPrivileges, getDateFromToday } from '../support/server';

test('Expiry badge: a privilege valid for 4 more days is in Expiring with "Last 5 days"', async () => {
  const { member } = await createMemberWithPrivileges({
    title: 'Free dental check-up',
    validTo: getDateFromToday(4),
  });
  await renderApp({ member });

  await pressTab(/^Expiring/);

  expect(await screen.findByRole('button', { name: /^Free dental check-up/ })).toHaveTextContent(
    /Last 5 days/,
  );
});

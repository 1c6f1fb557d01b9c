import { screen } from '@testing-library/react-native';

import { createBranchAt, findBranchRow, openNearby } from '../support/nearby';
import { pressTab } from '../support/renderApp';
import { createMemberWithPrivileges } from '../support/server';

test('Nearby: a branch 800 m away is listed at 0.8 km within a 1 km radius', async () => {
  const { member, organization } = await createMemberWithPrivileges({ title: '10% off pastries' });
  await createBranchAt(organization, 'Old Town', 0.8);
  await createBranchAt(organization, 'Hillside', 1.2);
  await openNearby({ member });

  await pressTab('1 km');

  expect(await screen.findByRole('heading', { name: '1 place' })).toBeOnTheScreen();
  expect(await findBranchRow('Old Town')).toHaveTextContent(/14 Mill Street/);
  expect(screen.getByText('0.8 km')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: '10% off pastries' })).toBeOnTheScreen();
  expect(screen.queryByText('Hillside')).not.toBeOnTheScreen();
});

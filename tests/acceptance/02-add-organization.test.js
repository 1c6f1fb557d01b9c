import { screen } from '@testing-library/react-native';

import { pressOrganizationRow, pressRadio, searchOrganizations } from '../support/organizations';
import { pressButton, pressTab, renderApp } from '../support/renderApp';
import { createUniqueName, server } from '../support/server';

test('Add organization: with tier Silver, Benefits shows the 2 privileges that are not Gold only', async () => {
  const name = createUniqueName('Larkfield');
  const organization = await server.createOrganization({ name, tiers: ['Silver', 'Gold'] });
  await server.createPrivilege(organization, { title: 'Free cinema ticket' });
  await server.createPrivilege(organization, { title: 'Free coffee' });
  await server.createPrivilege(organization, { title: 'Free lounge', eligibleTiers: ['Gold'] });
  await renderApp({ member: await server.createMember() });

  await searchOrganizations(name);
  await pressOrganizationRow(organization);
  await pressRadio('Silver, 2 benefits');
  await pressButton(`Add ${name}`);
  await screen.findByRole('button', { name: `${name}, Silver, 2 active` });
  await pressTab(/^Benefits/);

  expect(await screen.findAllByRole('button', { name: /^Free / })).toHaveLength(2);
  expect(screen.queryByText('Free lounge')).not.toBeOnTheScreen();
});

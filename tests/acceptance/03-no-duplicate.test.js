import { fireEvent, screen } from '@testing-library/react-native';

import { searchOrganizations } from '../support/organizations';
import { renderApp } from '../support/renderApp';
import { createMemberWithPrivileges } from '../support/server';

test('No duplicate: an added organization shows "Added" and cannot be selected', async () => {
  const { member, organization } = await createMemberWithPrivileges();
  await renderApp({ member });

  await searchOrganizations(organization.name);
  const row = await screen.findByRole('button', {
    name: new RegExp(`^${organization.name},.*Added$`),
  });
  fireEvent.press(row);

  expect(row).toHaveTextContent(/Added/);
  expect(row).toBeDisabled();
  expect(screen.queryByLabelText('Nickname (optional)')).not.toBeOnTheScreen();
});

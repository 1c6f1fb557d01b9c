import { screen } from '@testing-library/react-native';

import { renderApp } from '../support/renderApp';
import { server } from '../support/server';

test('Empty start: a new account sees the empty state and the Add Organization button', async () => {
  await renderApp({ member: await server.createMember() });

  expect(await screen.findByText('Add an organization to see your benefits')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Add Organization' })).toBeOnTheScreen();
});

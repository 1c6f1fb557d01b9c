import { screen } from '@testing-library/react-native';

import { openNearby } from '../support/nearby';
import { createMemberWithPrivileges } from '../support/server';

test('Location denied: Nearby shows a banner and the city search', async () => {
  const { member } = await createMemberWithPrivileges({});

  await openNearby({ member, location: { permission: { status: 'denied' } } });

  expect(await screen.findByText("Turn on location to see what's near you")).toBeOnTheScreen();
  expect(screen.getByLabelText('Search for a city')).toBeOnTheScreen();
});

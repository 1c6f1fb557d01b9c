import { screen } from '@testing-library/react-native';

import { pressTab, renderApp } from './renderApp';
import { server } from './server';
import { DEFAULT_POSITION } from '../../dev/fakes/location';
import { KM_PER_DEGREE } from '../../src/domain/geography';

/** Returns the position `distanceKm` north of the fake phone. */
export function buildPosition(distanceKm) {
  return { ...DEFAULT_POSITION, lat: DEFAULT_POSITION.lat + distanceKm / KM_PER_DEGREE };
}

/** The branch holds `privileges`, or all of the organization's if they are omitted. */
export function createBranchAt(organization, name, distanceKm, privileges) {
  return server.createBranch(organization, {
    name,
    ...buildPosition(distanceKm),
    hasAllPrivileges: !privileges,
    privilegeIds: (privileges ?? []).map(({ id }) => id),
  });
}

/** Takes the options of `renderApp`, and returns its services. */
export async function openNearby(options) {
  const services = await renderApp(options);
  await pressTab('Nearby');
  return services;
}

export function findBranchRow(name) {
  return screen.findByRole('button', { name: new RegExp(`^${name}, `) });
}

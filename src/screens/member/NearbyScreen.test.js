import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createBranchAt, findBranchRow, openNearby } from '../../../tests/support/nearby';
import { pressButton, pressTab, renderApp } from '../../../tests/support/renderApp';
import {
  createMemberWithPrivileges,
  getDateFromToday,
  server,
} from '../../../tests/support/server';
import { useNearbyStore } from '../../store/nearbyStore';

/** Old Town (0.8 km) and Airport (30 km) hold "Free refill"; Hillside (3 km) holds "Free parking". */
async function createThreeBranches() {
  const { member, organization, membership, privileges } = await createMemberWithPrivileges(
    { title: 'Free refill', usesPerPeriod: 1 },
    { title: 'Free parking', validTo: getDateFromToday(4) },
  );
  const [refill, parking] = privileges;
  await createBranchAt(organization, 'Hillside', 3, [parking]);
  await createBranchAt(organization, 'Old Town', 0.8, [refill]);
  await createBranchAt(organization, 'Airport', 30, [refill]);
  return { member, organization, membership, refill, parking };
}

async function openWithThreeBranches(options) {
  const rows = await createThreeBranches();
  const services = await openNearby({ member: rows.member, ...options });
  await findBranchRow('Old Town');
  return { ...rows, services };
}

async function openWithBranchAt(distanceKm) {
  const { member, organization } = await createMemberWithPrivileges({});
  await createBranchAt(organization, 'Airport', distanceKm);
  await openNearby({ member });
}

const findHeading = (name) => screen.findByRole('heading', { name });

function listBranchNames() {
  return screen
    .getAllByRole('button', { name: /^Directions to / })
    .map(({ props }) => props.accessibilityLabel.replace('Directions to ', ''));
}

describe('list', () => {
  test('by default it has the branches within 5 km, nearest first', async () => {
    await openWithThreeBranches();

    expect(screen.getByRole('tab', { name: '5 km' })).toBeSelected();
    expect(listBranchNames()).toEqual(['Old Town', 'Hillside']);
  });

  test('a benefit shows its near deadline and opens its detail', async () => {
    await openWithThreeBranches();

    await pressButton('Free parking · Last 5 days');

    expect(await screen.findByRole('button', { name: 'Mark as used' })).toBeOnTheScreen();
  });

  test('a branch with three benefits shows the third on request', async () => {
    const { member, organization } = await createMemberWithPrivileges(
      { title: 'Apple pie' },
      { title: 'Banana bread' },
      { title: 'Cherry tart' },
    );
    await createBranchAt(organization, 'Old Town', 0.8);
    await openNearby({ member });

    await pressButton('1 more benefit');

    expect(screen.getByRole('button', { name: 'Cherry tart' })).toBeOnTheScreen();
  });

  test('Directions hands the branch to the maps app', async () => {
    const { services } = await openWithThreeBranches();

    await pressButton('Directions to Hillside');

    expect(services.map.directionsBranches).toMatchObject([{ name: 'Hillside' }]);
  });

  test('without a maps app, Directions shows an error', async () => {
    const { services } = await openWithThreeBranches();
    services.map.openDirections = () => Promise.reject(new Error('No activity for the URL.'));

    await pressButton('Directions to Hillside');

    expect(await screen.findByText("Couldn't open a maps app.")).toBeOnTheScreen();
  });

  test('without a map, the list and the radius control still work', async () => {
    await openWithThreeBranches({ map: { isAvailable: false } });

    await pressTab('1 km');

    expect(await findHeading('1 place')).toBeOnTheScreen();
    expect(screen.queryByLabelText(/^Map marker/)).not.toBeOnTheScreen();
  });

  test('with 101 branches, reaching the end of the list loads the second page', async () => {
    const { member, organization } = await createMemberWithPrivileges({});
    for (let index = 0; index < 100; index += 1) await createBranchAt(organization, 'Kiosk', 0.5);
    await createBranchAt(organization, 'Hillside', 4);
    await openNearby({ member });
    await findHeading('101 places');
    expect(screen.queryByLabelText('Map marker: Hillside')).not.toBeOnTheScreen();

    fireEvent(screen.getAllByText('Kiosk')[0], 'endReached');

    expect(await screen.findByLabelText('Map marker: Hillside')).toBeOnTheScreen();
  });
});

describe('selection', () => {
  test('pressing a marker selects its row', async () => {
    await openWithThreeBranches();

    await pressButton('Map marker: Hillside');

    expect(await findBranchRow('Hillside')).toBeSelected();
    expect(await findBranchRow('Old Town')).not.toBeSelected();
  });

  test('pressing a row selects its marker', async () => {
    await openWithThreeBranches();

    fireEvent.press(await findBranchRow('Hillside'));

    expect(screen.getByLabelText('Map marker: Hillside')).toBeSelected();
  });

  test('pressing a cluster zooms in until its branches have their own markers', async () => {
    const { member, organization } = await createMemberWithPrivileges({});
    await createBranchAt(organization, 'First', 1);
    await createBranchAt(organization, 'Second', 1.2);
    await createBranchAt(organization, 'Third', 1.6);
    await openNearby({ member });

    await pressButton('Map marker: First and 2 more places');

    expect(screen.getByLabelText('Map marker: Third')).toBeOnTheScreen();
  });
});

describe('empty and failed states', () => {
  test('with nothing in range, it gives the nearest distance and a radius that reaches it', async () => {
    await openWithBranchAt(12);
    await screen.findByText('The nearest place is 12.0 km away.');

    await pressButton('Search within 20 km');

    expect(await findBranchRow('Airport')).toBeOnTheScreen();
  });

  test('with nothing within the widest radius, it offers the city search', async () => {
    await openWithBranchAt(150);
    await screen.findByText('The nearest place is 150 km away.');

    await pressButton('Choose a city');

    expect(screen.getByLabelText('Search for a city')).toBeOnTheScreen();
  });

  test('without organizations, it offers to add one and does not read the position', async () => {
    const { location } = await openNearby({ member: await server.createMember() });

    expect(await findHeading("Add an organization to see what's near you")).toBeOnTheScreen();
    expect(location.readSignals).toEqual([]);
  });

  test('offline it shows "Needs connection", and the list again after reconnecting', async () => {
    const { services } = await openWithThreeBranches();

    act(() => services.network.setConnected(false));
    expect(await findHeading('Needs connection')).toBeOnTheScreen();

    act(() => services.network.setConnected(true));
    expect(await findBranchRow('Old Town')).toBeOnTheScreen();
  });

  test('after a failed request, Retry loads the list', async () => {
    const { member } = await createThreeBranches();
    const { network } = await renderApp({ member });
    network.failRequests('/nearby', 400);
    await pressTab('Nearby');
    await screen.findByText("This didn't load");

    network.setInterceptor((config, forwardRequest) => forwardRequest(config));
    await pressButton('Retry');

    expect(await findBranchRow('Old Town')).toBeOnTheScreen();
  });
});

describe('Show on map', () => {
  async function showRefillOnMap() {
    const { member, membership } = await createThreeBranches();
    const { network } = await renderApp({ member });
    await pressButton(/^Free refill/);
    await pressButton(/^Show on map/);
    await findBranchRow('Airport');
    return { member, membership, network };
  }

  test("it lists only that privilege's branches, at any distance, nearest first", async () => {
    await showRefillOnMap();

    expect(listBranchNames()).toEqual(['Old Town', 'Airport']);
  });

  test('removing the filter lists every benefit within the radius', async () => {
    await showRefillOnMap();

    await pressButton('Remove filter: Free refill');

    await findBranchRow('Hillside');
    expect(listBranchNames()).toEqual(['Old Town', 'Hillside']);
  });

  test('a filter whose privilege no longer loads can be removed', async () => {
    const { member, membership, network } = await showRefillOnMap();
    network.failRequests('/privileges/', 404);
    await member.client.delete(`/memberships/${membership.id}`);
    network.emitSocketEvent('refetch', { resources: ['memberships', 'catalog'] });
    await findHeading("This didn't load");

    await pressButton('Show all benefits');

    expect(await findHeading("Add an organization to see what's near you")).toBeOnTheScreen();
  });
});

describe('changes', () => {
  test('a use that is still waiting to be sent removes the used-up branch', async () => {
    const { services } = await openWithThreeBranches();
    services.network.failRequests('/states/', null);
    await pressButton('Free refill');

    await pressButton('Mark as used');
    await pressButton('Back');

    expect(await findHeading('1 place')).toBeOnTheScreen();
    expect(listBranchNames()).toEqual(['Hillside']);
  });

  test('unhiding a privilege on another tab adds its branch', async () => {
    const { member, parking } = await createThreeBranches();
    await member.client.put(`/states/${parking.id}`, { dismissed: true });
    await openNearby({ member });
    await findHeading('1 place');
    await pressTab(/^Benefits/);
    await pressTab(/^All/);
    await pressButton(/^Free parking/);

    await pressButton('More actions');
    await pressButton('Unhide');
    await pressButton('Back');
    await pressTab('Nearby');

    expect(await findBranchRow('Hillside')).toBeOnTheScreen();
  });

  test('a catalog change that only adds a branch updates the open list', async () => {
    const { organization, services } = await openWithThreeBranches();
    await createBranchAt(organization, 'Waterfront', 0.4);

    services.network.emitSocketEvent('refetch', { resources: ['catalog'] });

    expect(await findBranchRow('Waterfront')).toBeOnTheScreen();
  });

  test('a membership added on another phone updates the open list', async () => {
    const { member, services } = await openWithThreeBranches();
    const { organization } = await createMemberWithPrivileges({});
    await createBranchAt(organization, 'Waterfront', 0.4);
    await server.addMembership(member, organization);

    services.network.emitSocketEvent('refetch', { resources: ['memberships', 'catalog'] });

    expect(await findBranchRow('Waterfront')).toBeOnTheScreen();
  });

  test('For You gets the IDs of the privileges in the result', async () => {
    const { refill, parking } = await openWithThreeBranches();

    await waitFor(() =>
      expect(useNearbyStore.getState().privilegeIds).toEqual(new Set([refill.id, parking.id])),
    );
  });
});

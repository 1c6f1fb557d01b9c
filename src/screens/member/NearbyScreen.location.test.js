import { act, screen, waitFor } from '@testing-library/react-native';

import {
  buildPosition,
  createBranchAt,
  findBranchRow,
  openNearby,
} from '../../../tests/support/nearby';
import { pressButton, pressTab, renderApp, typeText } from '../../../tests/support/renderApp';
import { createMemberWithPrivileges, server } from '../../../tests/support/server';

async function createMemberNearBranch() {
  const { member, organization } = await createMemberWithPrivileges({ title: 'Free refill' });
  await createBranchAt(organization, 'Old Town', 0.8);
  return { member, organization };
}

async function openWithLocation(location) {
  const { member } = await createMemberNearBranch();
  return openNearby({ member, location });
}

async function openWithLocationDisabled() {
  const { member } = await createMemberNearBranch();
  const profile = await member.client.patch('/me', { locationEnabled: false });
  return openNearby({ member: { ...member, profile } });
}

async function openInSeattle(location) {
  const { member, organization } = await createMemberNearBranch();
  await server.createBranch(organization, {
    name: 'Capitol Hill',
    lat: 47.615,
    lon: -122.32,
    hasAllPrivileges: true,
  });
  await openNearby({ member, location });
  if (!location) await pressButton('Near you. Choose a city');
  await typeText('Search for a city', 'seattl');
  await pressButton('Seattle, Washington, United States');
}

function leaveAndReturn({ device }) {
  act(() => device.setForeground(false));
  act(() => device.setForeground(true));
}

describe('permission', () => {
  test('when not asked yet, only the banner button asks, and a grant loads the list', async () => {
    const { location } = await openWithLocation({ permission: { status: 'undetermined' } });

    await pressButton('Allow location');

    expect(await findBranchRow('Old Town')).toBeOnTheScreen();
    expect(location.permission.requestCount).toBe(1);
  });

  test('a refusal for good replaces the request with a link to Settings', async () => {
    await openWithLocation({ permission: { status: 'denied', answer: 'blocked' } });

    await pressButton('Allow location');

    expect(await screen.findByRole('button', { name: 'Open Settings' })).toBeOnTheScreen();
    expect(screen.getByLabelText('Search for a city')).toBeOnTheScreen();
  });

  test('when blocked and then allowed in Settings, the list loads on return', async () => {
    const services = await openWithLocation({ permission: { status: 'blocked' } });
    await pressButton('Open Settings');

    services.location.permission.status = 'granted';
    leaveAndReturn(services);

    expect(await findBranchRow('Old Town')).toBeOnTheScreen();
    expect(services.device.systemSettingsOpenCount).toBe(1);
  });
});

describe('unavailable position', () => {
  test('with location services off, a banner says so until they are back on', async () => {
    const services = await openWithLocation({ isServicesEnabled: false });
    await screen.findByText("Your phone's location is switched off");

    services.location.isServicesEnabled = true;
    leaveAndReturn(services);

    expect(await findBranchRow('Old Town')).toBeOnTheScreen();
  });

  test('without a fix, Try again reads the position again', async () => {
    const { location } = await openWithLocation({ position: null });
    await screen.findByText("We couldn't find your location");

    location.position = buildPosition(0);
    await pressButton('Try again');

    expect(await findBranchRow('Old Town')).toBeOnTheScreen();
  });

  test('with the profile setting off, the position is not read', async () => {
    const services = await openWithLocationDisabled();

    leaveAndReturn(services);

    await screen.findByText('Location is off in your Perkbell settings');
    expect(services.location.readSignals).toEqual([]);
  });

  test('with the profile setting off, the banner turns it on and the list loads', async () => {
    await openWithLocationDisabled();

    await pressButton('Turn on location');

    expect(await findBranchRow('Old Town')).toBeOnTheScreen();
  });
});

describe('privacy', () => {
  test('the position is not read before Nearby opens', async () => {
    const { member } = await createMemberNearBranch();

    const { location } = await renderApp({ member });

    await screen.findByText('Free refill');
    expect(location.readSignals).toEqual([]);
  });

  test('a return to the foreground on another tab does not read the position', async () => {
    const services = await openWithLocation();
    await findBranchRow('Old Town');
    await pressTab(/^Benefits/);

    leaveAndReturn(services);

    await screen.findByRole('heading', { name: 'Benefits' });
    expect(services.location.readSignals).toHaveLength(1);
  });

  test.each([
    ['opening another tab', () => pressTab(/^Benefits/)],
    ['moving to the background', ({ device }) => void act(() => device.setForeground(false))],
  ])('%s aborts a pending read', async (_name, leaveNearby) => {
    const services = await openWithLocation({ isFixPending: true });
    await waitFor(() => expect(services.location.readSignals).toHaveLength(1));

    await leaveNearby(services);

    expect(services.location.readSignals[0].aborted).toBe(true);
  });

  test('no stored value holds the coordinates', async () => {
    const position = { lat: 45.520217, lon: -122.674219 };
    const services = await openWithLocation({ position });
    await findBranchRow('Old Town');

    leaveAndReturn(services);

    const readStorage = () => JSON.stringify([...services.storage.valueByKey]);
    await waitFor(() => expect(readStorage()).toContain('Free refill'));
    expect(readStorage()).not.toMatch(/45\.520217|122\.674219/);
  });
});

describe('origin', () => {
  test('after the phone has moved, a return to the app updates the distances', async () => {
    const services = await openWithLocation();
    await findBranchRow('Old Town');

    services.location.position = buildPosition(0.5);
    leaveAndReturn(services);

    expect(await screen.findByText('0.3 km')).toBeOnTheScreen();
  });

  test('with the permission denied, a chosen city lists its branches', async () => {
    await openInSeattle({ permission: { status: 'denied' } });

    expect(await findBranchRow('Capitol Hill')).toBeOnTheScreen();
    expect(screen.getByText('Seattle, Washington')).toBeOnTheScreen();
  });

  test('with the permission denied, the locate button leaves the last city one press away', async () => {
    await openInSeattle({ permission: { status: 'denied' } });
    await pressButton('Use my location');
    await screen.findByRole('button', { name: 'Allow location' });

    await pressButton('Seattle, Washington, United States');

    expect(await findBranchRow('Capitol Hill')).toBeOnTheScreen();
  });

  test('going offline during a city search shows "Needs connection" and keeps the text', async () => {
    const { network } = await openWithLocation({ permission: { status: 'denied' } });
    await typeText('Search for a city', 'seattl');

    act(() => network.setConnected(false));

    expect(screen.getAllByText('Needs connection')[0]).toBeOnTheScreen();
    expect(screen.getByLabelText('Search for a city')).toHaveDisplayValue('seattl');
  });

  test("after a city is chosen, the locate button returns to the phone's position", async () => {
    await openInSeattle();
    await findBranchRow('Capitol Hill');

    await pressButton('Use my location');

    expect(await findBranchRow('Old Town')).toBeOnTheScreen();
    expect(screen.getByText('Near you')).toBeOnTheScreen();
  });
});

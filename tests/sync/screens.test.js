import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createInMemoryServer } from '../../dev/fakes/inMemoryServer';
import { describeBenefitBadges } from '../../src/text/badges';
import { freezeDate } from '../support/clock';
import { pressButton, pressTab, renderApp, restartApp } from '../support/renderApp';

// A row calls this function each time that it renders.
jest.mock('../../src/text/badges', () => {
  const badges = jest.requireActual('../../src/text/badges');
  return { ...badges, describeBenefitBadges: jest.fn() };
});

const MONTHLY_DRINK = {
  title: 'A free drink',
  validFrom: '2024-01-01',
  renewPeriod: 'monthly',
  usesPerPeriod: 1,
};
let server, organization;

function renderMemberApp(timeZone = 'UTC') {
  const member = server.createMember({ timeZone });
  server.addMembership(member, organization);
  return renderApp({ member, device: { timeZone }, network: { sendRequest: server.sendRequest } });
}

const findRow = (title) => screen.findByRole('button', { name: new RegExp(`^${title}`) });
const listKeys = ({ storage }) => [...storage.valueByKey.keys()];

async function restartOffline(services) {
  await waitFor(() =>
    expect(listKeys(services)).toContainEqual(expect.stringMatching(/cache\/organization/)),
  );
  services.network.setConnected(false);
  await restartApp(services);
}

async function markDrinkUsed() {
  await pressButton(/^A free drink/);
  await pressButton('Mark as used');
}

beforeEach(() => {
  describeBenefitBadges.mockImplementation(
    jest.requireActual('../../src/text/badges').describeBenefitBadges,
  );
  server = createInMemoryServer();
  organization = server.createOrganization({ name: 'Larkfield Bank', description: 'Since 1871' });
});

test('a cold start offline shows Benefits, Organizations and both detail screens', async () => {
  server.createPrivilege(organization, {
    ...MONTHLY_DRINK,
    ruleSummary: ['Any size', 'Hot or iced'],
  });
  freezeDate('2024-01-10T09:41');
  const services = await renderMemberApp();
  await findRow('A free drink');
  jest.setSystemTime(new Date('2024-01-10T15:00'));

  await restartOffline(services);

  expect(await screen.findByText('Offline — updated 09:41')).toBeOnTheScreen();
  await pressButton(/^A free drink/);
  expect(await screen.findByText('Hot or iced')).toBeOnTheScreen();
  await pressButton('Back');
  await pressTab(/^Organizations/);
  await pressButton(/^Larkfield Bank/);
  expect(await screen.findByText('Since 1871')).toBeOnTheScreen();
});

test('full terms that the cache had no room for are fetched when opened', async () => {
  server.createPrivilege(organization, { ...MONTHLY_DRINK, terms: 'Not valid at airports.' });
  for (let index = 0; index < 100; index += 1) {
    server.createPrivilege(organization, { terms: 'x'.repeat(20_000) });
  }
  const services = await renderMemberApp();
  await restartOffline(services);
  expect([...services.storage.valueByKey.values()].join()).not.toContain('airports');
  services.network.setConnected(true);

  await pressButton(/^A free drink/);
  await pressButton(/^Full terms/);

  expect(await screen.findByText('Not valid at airports.')).toBeOnTheScreen();
});

test('a benefit used on 31 January is unused when opened offline on 1 February', async () => {
  server.createPrivilege(organization, MONTHLY_DRINK);
  freezeDate('2024-01-31T12:00Z');
  const services = await renderMemberApp();
  await markDrinkUsed();
  await screen.findByText('Renews in 1 day');
  jest.setSystemTime(new Date('2024-02-01T12:00Z'));

  await restartOffline(services);
  await pressTab('Unused');

  expect(await findRow('A free drink')).toHaveTextContent(/Resets in 29 days/);
});

test('a double tap on Mark as used leaves one of two uses', async () => {
  server.createPrivilege(organization, { ...MONTHLY_DRINK, usesPerPeriod: 2 });
  const services = await renderMemberApp();
  await pressButton(/^A free drink/);
  const button = await screen.findByRole('button', { name: 'Mark as used' });

  act(() => {
    fireEvent.press(button);
    fireEvent.press(button);
  });
  await restartOffline(services);

  expect(await findRow('A free drink')).toHaveTextContent(/1 of 2 left/);
  await pressButton(/^A free drink/);
  const { props } = await screen.findByLabelText('Remind me');
  // The native switch names its value `on` on Android.
  expect(props.value ?? props.on).toBe(true);
});

describe('offline, the open screen rolls over', () => {
  let services;
  beforeEach(async () => {
    server.createPrivilege(organization, { title: 'A free drink', validTo: '2024-02-02' });
    freezeDate('2024-01-31T23:59:59.900-10:00');
    services = await renderMemberApp('Pacific/Honolulu');
    await screen.findByText('Last 3 days');
    services.network.setConnected(false);
  });

  test('at local midnight', async () => {
    jest.setSystemTime(new Date('2024-02-01T00:00-10:00'));

    expect(await screen.findByText('Last 2 days')).toBeOnTheScreen();
  });

  test('after a time zone change', async () => {
    services.device.timeZone = 'Pacific/Auckland';

    expect(await screen.findByText('Last 2 days')).toBeOnTheScreen();
  });
});

describe('with 2,000 privileges', () => {
  let privilege, services;
  beforeEach(async () => {
    privilege = server.createPrivilege(organization, { ...MONTHLY_DRINK, usesPerPeriod: 3 });
    for (let index = 1; index < 2_000; index += 1) server.createPrivilege(organization);
    services = await renderMemberApp();
    await screen.findByText('A free drink');
  });

  test('the list renders only the rows near the viewport', () => {
    expect(screen.getAllByText(/^Privilege \d+$/).length).toBeLessThan(40);
  });

  test('Mark as used renders one row again', async () => {
    await pressButton(/^A free drink/);
    await screen.findByRole('button', { name: 'Mark as used' });
    describeBenefitBadges.mockClear();

    await pressButton('Mark as used');
    await screen.findByLabelText(/^A free drink.*2 of 3 left/, { includeHiddenElements: true });
    await waitFor(() => expect(listKeys(services).join()).not.toContain('/queue/'));

    const renderedIds = describeBenefitBadges.mock.calls.map(([benefit]) => benefit.id);
    expect(new Set(renderedIds)).toEqual(new Set([privilege.id]));
  });
});

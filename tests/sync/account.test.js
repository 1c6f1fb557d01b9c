import { MutationObserver } from '@tanstack/react-query';
import { AxiosError } from 'axios';

import { createInMemoryServer } from '../../dev/fakes/inMemoryServer';
import { runWithAccount } from '../../src/queries/sharedAccount';
import { useNearbyStore } from '../../src/store/nearbyStore';
import { hideToast, useToastStore } from '../../src/store/toastStore';
import { startPhone, stopPhones } from '../support/headlessPhone';

const USAGE = { usageDate: '2024-01-31' };
const RESOURCE_REQUESTS = ['get /catalog', 'get /me', 'get /memberships', 'get /states'];
let server, member, organization, privilege, membership, requests, handleRequest;

const advanceSeconds = (seconds) => jest.advanceTimersByTimeAsync(seconds * 1_000);
const countRequests = (prefix) => requests.filter((request) => request.startsWith(prefix)).length;
const forwardUnchanged = (config, forwardRequest) => forwardRequest(config);

async function dropRequest(config) {
  throw new AxiosError('Timeout', AxiosError.ECONNABORTED, config);
}

function interceptor(config, forwardRequest) {
  requests.push(`${config.method} ${config.url}`);
  return handleRequest(config, forwardRequest);
}

async function startSyncedPhone(options) {
  const phone = await startPhone(server, { member, interceptor, ...options });
  await advanceSeconds(1);
  requests = [];
  return phone;
}

beforeEach(() => {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate'] });
  server = createInMemoryServer();
  member = server.createMember();
  organization = server.createOrganization();
  privilege = server.createPrivilege(organization, { title: 'A free drink' });
  membership = server.addMembership(member, organization);
  requests = [];
  handleRequest = forwardUnchanged;
  hideToast();
});
afterEach(stopPhones);

test('a start from the cache fetches each resource once', async () => {
  await (await startSyncedPhone()).restartPhone();
  await advanceSeconds(600);

  expect(requests.sort()).toEqual(RESOURCE_REQUESTS);
});

test('a query that times out is retried twice', async () => {
  const { account } = await startSyncedPhone();
  handleRequest = dropRequest;

  account.queryClient.prefetchQuery({
    queryKey: ['cities'],
    queryFn: () => account.client.get('/cities'),
  });
  await advanceSeconds(600);

  expect(countRequests('get /cities')).toBe(3);
});

test('a write outside the queue that times out is not retried', async () => {
  const { account } = await startSyncedPhone();
  handleRequest = dropRequest;
  const mutationFn = () => account.client.post('/memberships', {});

  await expect(
    new MutationObserver(account.queryClient, { mutationFn }).mutate(),
  ).rejects.toThrow();
  await advanceSeconds(600);

  expect(countRequests('post /memberships')).toBe(1);
});

test('when the server comes back on an unchanged network, the phone syncs by itself', async () => {
  handleRequest = dropRequest;
  const phone = await startSyncedPhone();
  await advanceSeconds(600);
  expect(phone.account.connectionStore.getState().isServerReachable).toBe(false);

  handleRequest = forwardUnchanged;
  await advanceSeconds(60);

  expect(phone.account.connectionStore.getState().isServerReachable).toBe(true);
  expect(phone.getData('memberships')).toEqual([membership]);
});

test('a refetch keeps showing a change that is still waiting', async () => {
  const phone = await startSyncedPhone();
  handleRequest = (config, forwardRequest) =>
    config.method === 'put' ? dropRequest(config) : forwardRequest(config);
  const { id } = phone.recordUse(privilege, USAGE);

  await phone.account.syncAccount();

  expect(phone.listUsageEvents()).toMatchObject([{ id }]);
});

test("a captive portal's JSON does not answer a change", async () => {
  const phone = await startSyncedPhone();
  handleRequest = async (config) => ({
    config,
    status: 200,
    headers: {},
    data: '{"captive": true}',
  });

  phone.recordUse(privilege, USAGE);
  await advanceSeconds(60);

  expect(phone.getChanges()).toHaveLength(1);
});

test('a refused change is rolled back, and the member is told', async () => {
  const phone = await startSyncedPhone();
  await phone.account.client.delete(`/memberships/${membership.id}`);

  phone.recordUse(privilege, USAGE);
  await advanceSeconds(1);

  expect(phone.listUsageEvents()).toEqual([]);
  expect(useToastStore.getState().toast.message).toBe(
    "Your change to “A free drink” couldn't be saved.",
  );
});

test('the member is told of a change that cannot be stored', async () => {
  const phone = await startSyncedPhone();
  phone.services.storage.limits.totalByteCount = 0;

  await phone.setFlags(privilege, { remind: false });

  expect(useToastStore.getState().toast.message).toMatch(/out of storage/);
});

test('a sync reports the time zone only when it differs', async () => {
  const phone = await startSyncedPhone({ device: { timeZone: 'Pacific/Honolulu' } });
  phone.services.device.timeZone = 'Pacific/Auckland';

  await phone.account.syncAccount();
  await phone.account.syncAccount();

  expect(phone.getData('profile').timeZone).toBe('Pacific/Auckland');
  expect(countRequests('patch /me')).toBe(1);
});

test('closing the account forgets the nearby privileges', async () => {
  const { account } = await startSyncedPhone();
  useNearbyStore.setState({ privilegeIds: new Set([privilege.id]) });

  await account.closeAccount();

  expect(useNearbyStore.getState().privilegeIds.size).toBe(0);
});

describe('the socket', () => {
  test('is open only in the foreground', async () => {
    const { device, network } = (await startSyncedPhone({ device: { isForeground: false } }))
      .services;
    const activeValues = [network.sockets[0].active];

    for (const isForeground of [true, false]) {
      device.setForeground(isForeground);
      activeValues.push(network.sockets[0].active);
    }

    expect(activeValues).toEqual([false, true, false]);
  });

  test('syncs on each connection', async () => {
    const { services } = await startSyncedPhone();

    services.network.emitSocketEvent('connect');
    await advanceSeconds(1);

    expect(requests.sort()).toEqual(RESOURCE_REQUESTS);
  });

  test('answers a burst of signals during the first fetch with one more fetch', async () => {
    handleRequest = async (config, forwardRequest) => {
      const response = await forwardRequest(config);
      await new Promise((resolve) => setTimeout(resolve, 5_000));
      return response;
    };
    const phone = await startSyncedPhone();

    for (let index = 0; index < 10; index += 1) {
      server.createPrivilege(organization);
      phone.services.network.emitSocketEvent('refetch', { resources: ['catalog'] });
    }
    await advanceSeconds(30);

    expect(requests).toEqual(['get /catalog']);
    expect(phone.getData('catalog').organizationById[organization.id].privileges).toHaveLength(11);
  });

  test('passes a reminder to its subscribers', async () => {
    const { account, services } = await startSyncedPhone();
    const reminder = { title: 'A free drink', body: 'Last day', fireAt: '2024-01-31T10:00:00Z' };
    const listener = jest.fn();
    account.subscribeToReminders(listener);

    services.network.emitSocketEvent('reminder', reminder);

    expect(listener.mock.calls).toEqual([[reminder]]);
  });
});

describe('a background task', () => {
  test("uses the running app's account, and leaves it running", async () => {
    const phone = await startSyncedPhone();

    expect(await runWithAccount(phone.services, (account) => account)).toBe(phone.account);
    phone.recordUse(privilege, USAGE);
    await advanceSeconds(1);

    expect(countRequests('put /states')).toBe(1);
  });

  test('sends the queue while the app is closed', async () => {
    const phone = await startSyncedPhone({ network: { isConnected: false } });
    phone.recordUse(privilege, USAGE);
    await stopPhones();
    phone.services.network.setConnected(true);

    await runWithAccount(phone.services, (account) => account.syncAccount());

    expect(countRequests('put /states')).toBe(1);
  });

  test('keeps a refused change until the member can be told', async () => {
    const phone = await startSyncedPhone({ device: { isForeground: false } });
    await phone.account.client.delete(`/memberships/${membership.id}`);
    phone.recordUse(privilege, USAGE);

    await runWithAccount(phone.services, (account) => account.syncAccount());
    expect(phone.getChanges()).toHaveLength(1);

    phone.services.device.setForeground(true);
    await advanceSeconds(1);
    expect(useToastStore.getState().toast.message).toMatch(/couldn't be saved/);
  });

  test('does not run while signed out', async () => {
    const phone = await startSyncedPhone();
    await phone.account.signOut();

    expect(await runWithAccount(phone.services, () => 'result')).toBeNull();
  });
});

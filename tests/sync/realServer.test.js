import { configure, waitFor } from '@testing-library/react-native';

import { startPhone, stopPhones } from '../support/headlessPhone';
import { createMemberWithPrivileges, getDateFromToday, server } from '../support/server';

configure({ asyncUtilTimeout: 30_000 });
afterEach(stopPhones);

const usage = { usageDate: getDateFromToday(0) };
const listStoredEvents = (member) => server.listRows('usage_events', { userId: member.profile.id });
const signInAgain = (member) => server.signIn(member.profile.email, member.password);

async function startLivePhone(member, options) {
  const phone = await startPhone(server, { member, network: { hasRealSocket: true }, ...options });
  await waitFor(() => expect(phone.services.network.sockets[0].connected).toBe(true));
  await phone.account.syncAccount();
  await waitFor(() => expect(phone.account.queryClient.isFetching()).toBe(0));
  return phone;
}

describe('two uses queued before a 401', () => {
  let member, privilege, storage, eventIds;
  beforeEach(async () => {
    ({ member, privilege } = await createMemberWithPrivileges({}));
    const phone = await startPhone(server, { member, network: { isConnected: false } });
    storage = phone.services.storage;
    eventIds = [phone.recordUse(privilege, usage).id, phone.recordUse(privilege, usage).id];
    await member.client.post('/auth/logout');
    phone.services.network.setConnected(true);
    await waitFor(() => expect(phone.getSession()).toBeNull());
  });

  test('are each applied once when the same member signs in again', async () => {
    const phone = await startPhone(server, { member: await signInAgain(member), storage });
    await phone.account.syncAccount();

    expect((await listStoredEvents(member)).map(({ id }) => id).sort()).toEqual(eventIds.sort());
    expect(phone.getChanges()).toEqual([]);
  });

  test('are never sent by another account', async () => {
    const interceptor = jest.fn((config, forwardRequest) => forwardRequest(config));
    const phone = await startPhone(server, {
      member: await server.createMember(),
      storage,
      interceptor,
    });
    await phone.account.syncAccount();

    expect(new Set(interceptor.mock.calls.map(([{ method }]) => method))).toEqual(new Set(['get']));
  });
});

describe('over a real socket', () => {
  test("a use on the member's other phone appears without a refresh", async () => {
    const { member, privilege } = await createMemberWithPrivileges({});
    const phone = await startLivePhone(member);
    const otherPhone = await startPhone(server, { member: await signInAgain(member) });

    const { id } = otherPhone.recordUse(privilege, usage);

    await waitFor(() => expect(phone.listUsageEvents()).toMatchObject([{ id }]));
  });

  test('a new privilege appears without a refresh', async () => {
    const { member, organization } = await createMemberWithPrivileges();
    const phone = await startLivePhone(member);

    const privilege = await server.createPrivilege(organization);

    await waitFor(() =>
      expect(phone.getData('catalog').organizationById[organization.id].privileges).toEqual([
        privilege,
      ]),
    );
  });

  test('a revoked session signs the phone out', async () => {
    const member = await server.createMember();
    const phone = await startLivePhone(member);

    await member.client.post('/auth/logout');

    await waitFor(() => expect(phone.getSession()).toBeNull());
  });

  test('a deletion on another phone erases the account from this one', async () => {
    const { member } = await createMemberWithPrivileges({});
    const phone = await startLivePhone(member);
    await phone.account.accountStorage.writeRecord('installation', { formatVersion: 1 });

    await (await signInAgain(member)).client.post('/me/deletion');

    await waitFor(() => expect([...phone.services.storage.valueByKey.keys()]).toEqual(['session']));
  });

  test("a phone does not answer another phone's time zone with its own", async () => {
    const member = await server.createMember();
    const phone = await startLivePhone(member, { device: { timeZone: 'Pacific/Honolulu' } });

    await startLivePhone(await signInAgain(member), { device: { timeZone: 'Pacific/Auckland' } });

    await waitFor(() => expect(phone.getData('profile').timeZone).toBe('Pacific/Auckland'));
    expect((await member.client.get('/me')).timeZone).toBe('Pacific/Auckland');
  });
});

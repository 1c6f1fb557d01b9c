import { createInMemoryServer } from '../../dev/fakes/inMemoryServer';
import { createFakeStorage } from '../../dev/fakes/storage';
import { startPhone, stopPhones } from '../support/headlessPhone';

const OFFLINE = { network: { isConnected: false } };
let server, member, storage;

function addOrganization(privilegeCount = 1, fields = {}) {
  const organization = server.createOrganization();
  const privileges = Array.from({ length: privilegeCount }, () =>
    server.createPrivilege(organization, fields),
  );
  const membership = server.addMembership(member, organization);
  const key = `account/${member.profile.id}/cache/organization/${organization.id}`;
  return { organization, privileges, membership, key };
}

/** Runs the app until it has synced and stored its cache. Resolves with the catalog that it held. */
async function runApp(options, runAction) {
  const phone = await startPhone(server, { member, storage, ...options });
  await phone.account.syncAccount();
  await runAction?.(phone);
  const catalog = phone.getData('catalog');
  await stopPhones();
  return catalog;
}

const listPrivileges = (catalog) =>
  Object.values(catalog.organizationById).flatMap((organization) => organization.privileges);
const listCacheKeys = () => [...storage.valueByKey.keys()].filter((key) => key.includes('/cache/'));

beforeEach(() => {
  server = createInMemoryServer();
  member = server.createMember();
  storage = createFakeStorage();
});
afterEach(stopPhones);

test('an offline start restores the catalog as it was fetched', async () => {
  addOrganization(2);
  addOrganization(0);
  const catalog = await runApp();

  expect(await runApp(OFFLINE)).toEqual(catalog);
});

test('after a restart, only the organization that changed is written, before the cursor', async () => {
  addOrganization();
  const { organization, key } = addOrganization();
  await runApp();
  server.createPrivilege(organization);
  const setItem = jest.spyOn(storage, 'setItem');

  await runApp({ member: null });

  const writtenKeys = setItem.mock.calls.map(([writtenKey]) => writtenKey);
  expect(writtenKeys.filter((writtenKey) => !writtenKey.endsWith('/catalog'))).toEqual([key]);
  expect(writtenKeys.at(-1)).toMatch(/\/catalog$/);
});

test("a removed organization's record is removed", async () => {
  const { membership, key } = addOrganization();
  await runApp();
  expect(listCacheKeys()).toContain(key);

  await runApp({}, async ({ account }) => {
    await account.client.delete(`/memberships/${membership.id}`);
    await account.syncAccount();
  });

  expect(listCacheKeys()).not.toContain(key);
});

test('an organization whose write failed is fetched again at the next start', async () => {
  const { organization, key } = addOrganization();
  await runApp();
  server.createPrivilege(organization);
  const { setItem } = storage;
  storage.setItem = (name, value) =>
    name === key ? Promise.reject(new Error('Disk full')) : setItem(name, value);
  await runApp();

  expect(listPrivileges(await runApp())).toHaveLength(2);
});

test.each([
  ['corrupt', () => '{"formatVersion'],
  ['of another shape', () => '{"formatVersion": 1}'],
  ['too large to read', (value) => value + ' '.repeat(2_000_000)],
  [
    'of another version',
    (value) => value.replace('"formatVersion":1', '"formatVersion":0').replace('Privilege', 'Old'),
  ],
])('an organization record that is %s is fetched again', async (_name, damageValue) => {
  addOrganization();
  const { key } = addOrganization();
  const catalog = await runApp();
  storage.valueByKey.set(key, damageValue(storage.valueByKey.get(key)));

  expect(await runApp()).toEqual(catalog);
});

test('a cache that is corrupt throughout keeps the queue', async () => {
  const { privileges } = addOrganization();
  await runApp();
  await runApp(OFFLINE, (phone) => phone.setFlags(privileges[0], { remind: false }));
  for (const key of listCacheKeys()) storage.valueByKey.set(key, '\0');

  const phone = await startPhone(server, { storage, ...OFFLINE });

  expect(phone.getChanges()).toMatchObject([{ body: { remind: false } }]);
});

test('on a full storage, the cache is dropped so that a change can be stored', async () => {
  const { privileges } = addOrganization();
  await runApp();
  storage.limits.totalByteCount = storage.countStoredBytes();
  await runApp(OFFLINE, (phone) => phone.setFlags(privileges[0], { remind: false }));

  const phone = await startPhone(server, { storage, ...OFFLINE });

  expect(phone.getChanges()).toHaveLength(1);
});

describe('2,000 privileges with 3,000 characters of terms', () => {
  const buildFields = (ruleLength) => ({
    title: 'T'.repeat(80),
    ruleSummary: Array(6).fill('r'.repeat(ruleLength)),
    terms: 'é'.repeat(3_000),
  });

  test("fit Android's limits with room for the queue, with the terms that there is room for", async () => {
    for (let index = 0; index < 20; index += 1) addOrganization(100, buildFields(120));
    await runApp();

    const privileges = listPrivileges(await runApp(OFFLINE));

    expect(privileges).toHaveLength(2_000);
    expect(new Set(privileges.map(({ terms }) => terms?.length ?? null))).toEqual(
      new Set([3_000, null]),
    );
    expect(storage.countStoredBytes()).toBeLessThan(4_100_000);
  });

  test('fit in one organization', async () => {
    addOrganization(2_000, buildFields(60));
    await runApp();

    expect(listPrivileges(await runApp(OFFLINE))).toHaveLength(2_000);
  });
});

test('a paged query is restored with its first page, and outlasts garbage collection', async () => {
  await runApp({}, ({ account }) =>
    account.queryClient.fetchInfiniteQuery({
      queryKey: ['branches'],
      queryFn: ({ pageParam }) => ({ items: [pageParam] }),
      initialPageParam: 0,
      getNextPageParam: (_page, pages) => pages.length,
      pages: 3,
      meta: { isPersisted: true },
    }),
  );
  jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate'] });

  const phone = await startPhone(server, { storage, ...OFFLINE });
  await jest.advanceTimersByTimeAsync(3_600_000);

  expect(phone.getData('branches')).toEqual({ pages: [{ items: [0] }], pageParams: [0] });
});

test('sign-out during a write leaves no cache', async () => {
  const { key } = addOrganization();
  const { setItem } = storage;
  const writeStart = new Promise((resolveStart) => {
    storage.setItem = async (name, value) => {
      if (name === key) await new Promise((finishWrite) => resolveStart(finishWrite));
      await setItem(name, value);
    };
  });
  const { account } = await startPhone(server, { member, storage });
  const finishWrite = await writeStart;

  const signOutPromise = account.signOut();
  setImmediate(finishWrite);
  await signOutPromise;
  await stopPhones();

  expect(listCacheKeys()).toEqual([]);
});

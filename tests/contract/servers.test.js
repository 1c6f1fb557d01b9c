/** Holds the in-memory server to the real one. */
import { randomInt, randomUUID } from 'node:crypto';

import { create } from 'axios';

import { createInMemoryServer } from '../../dev/fakes/inMemoryServer';
import openApiDocument from '../../server/openapi.json';
import { server as realServer } from '../support/server';

const PASSWORD = 'a long passphrase';

function expectFieldsOfSchema(row, schemaName) {
  const { properties } = openApiDocument.components.schemas[schemaName];
  expect(Object.keys(row).sort()).toEqual(Object.keys(properties).sort());
}

const buildError = (status, code) => ({ status, data: { code } });

describe.each([
  ['the real server', realServer],
  ['the in-memory server', createInMemoryServer()],
])('%s', (_name, server) => {
  /** Returns a client that resolves with the response, whatever its status. */
  function createClient(token) {
    const client = create({
      baseURL: server.apiUrl,
      adapter: server.sendRequest,
      headers: token ? { Authorization: `Bearer ${token}` } : {},
    });
    client.interceptors.response.use(null, (error) => error.response ?? Promise.reject(error));
    return client;
  }

  async function createMemberWithPrivilege() {
    const member = await server.createMember();
    const client = createClient(member.token);
    const organization = await server.createOrganization();
    const privilege = await server.createPrivilege(organization, { valueAmount: 500 });
    const { data: membership } = await client.post('/memberships', { orgId: organization.id });
    return { client, organization, privilege, membership, statePath: `/states/${privilege.id}` };
  }

  async function requestCode() {
    const phone = `+1202${randomInt(2_000_000, 9_999_999)}`;
    await createClient().post('/auth/code/request', { phone });
    const messages = await server.listMessages('sms');
    const [code] = messages.find(({ recipient }) => recipient === phone).body.match(/\d{6}/);
    return { phone, code };
  }

  const client = createClient();
  const buildUsageEvent = () => ({ id: randomUUID(), usageDate: '2024-01-31' });

  test('registration is 201 with a session, and the email then signs in in any case', async () => {
    const email = `${randomUUID()}@example.com`;
    const registration = await client.post('/auth/register', { email, password: PASSWORD });
    const login = await client.post('/auth/login', {
      email: email.toUpperCase(),
      password: PASSWORD,
    });

    expect([registration.status, login.status]).toEqual([201, 200]);
    expectFieldsOfSchema(registration.data.profile, 'ProfileOutput');
    expect(login.data.profile).toEqual(registration.data.profile);
  });

  test('a taken email is 409', async () => {
    const { email } = (await server.createMember()).profile;
    expect(await client.post('/auth/register', { email, password: PASSWORD })).toMatchObject(
      buildError(409, 'email_taken'),
    );
  });

  test('a wrong password is 401', async () => {
    const { email } = (await server.createMember()).profile;
    expect(await client.post('/auth/login', { email, password: 'wrong' })).toMatchObject(
      buildError(401, 'invalid_credentials'),
    );
  });

  test('a missing field is 422 and is named', async () => {
    expect(await client.post('/auth/login', { email: 'ada@example.com' })).toMatchObject({
      status: 422,
      data: { code: 'invalid_input', fieldErrors: { password: { code: 'missing' } } },
    });
  });

  test('a phone code signs in once', async () => {
    const body = await requestCode();
    expect(await client.post('/auth/code/verify', body)).toMatchObject({
      status: 200,
      data: { profile: { phone: body.phone } },
    });
    expect((await client.post('/auth/code/verify', body)).status).toBe(422);
  });

  test('a wrong phone code is 422', async () => {
    const { phone, code } = await requestCode();
    const wrongCode = code === '000000' ? '000001' : '000000';
    expect(await client.post('/auth/code/verify', { phone, code: wrongCode })).toMatchObject({
      status: 422,
      data: { fieldErrors: { code: { code: 'invalid_code' } } },
    });
  });

  test('the sign-in methods need no session', async () => {
    expectFieldsOfSchema((await client.get('/auth/methods')).data, 'AuthMethodsOutput');
  });

  test('a request without a token is 401', async () => {
    expect(await client.get('/catalog')).toMatchObject(buildError(401, 'unauthorized'));
  });

  describe('with a membership', () => {
    let client, organization, privilege, membership, statePath;
    beforeEach(async () => {
      ({ client, organization, privilege, membership, statePath } =
        await createMemberWithPrivilege());
    });

    test('sign-out is 204 and ends the session', async () => {
      expect((await client.post('/auth/logout')).status).toBe(204);
      expect(await client.get('/me')).toMatchObject(buildError(401, 'session_ended'));
    });

    test('deletion is 202, and later requests are 401 account_deleted', async () => {
      expect((await client.post('/me/deletion')).status).toBe(202);
      expect(await client.get('/me')).toMatchObject(buildError(401, 'account_deleted'));
    });

    test('a profile change is stored', async () => {
      await client.patch('/me', { timeZone: 'Pacific/Auckland' });
      expect((await client.get('/me')).data.timeZone).toBe('Pacific/Auckland');
    });

    test('an editor route is 403', async () => {
      expect(await client.get('/editor/privileges')).toMatchObject(buildError(403, 'forbidden'));
    });

    test('the catalog has the organization whole, without drafts', async () => {
      await server.createCampaign(organization);
      await server.createPrivilege(organization, { status: 'draft' });
      const { organizations } = (await client.get('/catalog')).data;

      expect(organizations).toMatchObject([{ id: organization.id, privileges: [privilege] }]);
      expectFieldsOfSchema(organizations[0], 'OrganizationCatalogOutput');
      expectFieldsOfSchema(organizations[0].campaigns[0], 'CampaignOutput');
      expectFieldsOfSchema(organizations[0].privileges[0], 'PrivilegeOutput');
    });

    test('a cursor leaves an organization out until it changes', async () => {
      const params = { since: (await client.get('/catalog')).data.cursor };
      const unchanged = (await client.get('/catalog', { params })).data;
      await server.createPrivilege(organization);
      const changed = (await client.get('/catalog', { params })).data;

      expect(unchanged).toMatchObject({ organizationIds: [organization.id], organizations: [] });
      expect(changed.organizations[0].privileges).toHaveLength(2);
    });

    test('a privilege comes with its organization', async () => {
      expect((await client.get(`/privileges/${privilege.id}`)).data).toMatchObject({
        ...privilege,
        organization: { id: organization.id },
      });
    });

    test('an organization without branches has an empty page', async () => {
      expect((await client.get(`/organizations/${organization.id}/branches`)).data).toEqual({
        items: [],
        nextCursor: null,
        totalCount: 0,
      });
    });

    test('a changed membership is listed', async () => {
      await client.patch(`/memberships/${membership.id}`, { nickname: 'Joint' });
      const { items } = (await client.get('/memberships')).data;

      expect(items).toEqual([{ ...membership, nickname: 'Joint' }]);
      expectFieldsOfSchema(items[0], 'MembershipOutput');
    });

    test('a duplicate membership is 409', async () => {
      expect(await client.post('/memberships', { orgId: organization.id })).toMatchObject(
        buildError(409, 'duplicate_membership'),
      );
    });

    test('for another member, the membership and its privilege state are 404', async () => {
      const otherClient = createClient((await server.createMember()).token);
      expect((await otherClient.delete(`/memberships/${membership.id}`)).status).toBe(404);
      expect((await otherClient.put(statePath, { remind: false })).status).toBe(404);
    });

    test('removing a membership is 204 and deletes its states', async () => {
      await client.put(statePath, { remind: false });
      expect((await client.delete(`/memberships/${membership.id}`)).status).toBe(204);
      expect((await client.get('/states')).data.items).toEqual([]);
    });

    test('events that are sent twice are stored once', async () => {
      const offerClickEvent = { id: randomUUID(), clickedAt: '2024-01-31T12:00:00Z' };
      const body = { remind: false, usageEvent: buildUsageEvent(), offerClickEvent };
      await client.put(statePath, body);
      await client.put(statePath, body);
      const { items, offerClickTotals } = (await client.get('/states')).data;

      expect(items).toMatchObject([
        { remind: false, usageEvents: [{ ...body.usageEvent, valueAmount: 500 }] },
      ]);
      expect(offerClickTotals).toMatchObject([{ category: 'food', clickCount: 1 }]);
      expectFieldsOfSchema(items[0], 'StateOutput');
      expectFieldsOfSchema(items[0].usageEvents[0], 'UsageEventOutput');
    });

    test('a reverted event stays reverted when the use is sent again', async () => {
      const usageEvent = buildUsageEvent();
      await client.put(statePath, { usageEvent });
      await client.put(statePath, { usageEvent: { ...usageEvent, isReverted: true } });

      expect((await client.put(statePath, { usageEvent })).data.usageEvents).toMatchObject([
        { isReverted: true },
      ]);
    });

    test.each(['/reminders', '/reminders/history'])(
      '%s is empty without a deadline',
      async (path) => {
        expect((await client.get(path)).data).toEqual({ items: [], nextCursor: null });
      },
    );

    test('registering an installation is 204', async () => {
      expect((await client.put('/reminders/installation', { token: randomUUID() })).status).toBe(
        204,
      );
    });
  });
});

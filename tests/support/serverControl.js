const { randomUUID } = require('node:crypto');

const axios = require('axios');

function createClient(baseURL, token) {
  const client = axios.create({
    baseURL,
    headers: token ? { Authorization: `Bearer ${token}` } : {},
  });
  client.interceptors.response.use(
    (response) => response.data,
    ({ config, response, message }) => {
      const detail = response ? `${response.status} ${JSON.stringify(response.data)}` : message;
      throw new Error(`${config.method} ${config.url} failed: ${detail}`);
    },
  );
  return client;
}

/**
 * Returns functions that arrange and inspect the test server at `apiUrl`. Tests share its
 * database, so each creates its own rows, and gives a unique name to what it searches for.
 */
exports.createServerControl = function createServerControl(apiUrl) {
  const control = createClient(`${apiUrl}/control`);
  const attachClient = (session) => ({ ...session, client: createClient(apiUrl, session.token) });
  const createRow = (rowType) => (organization, fields) =>
    control.post(`/${rowType}`, { orgId: organization.id, ...fields });

  return {
    apiUrl,
    /** Resolves with `{token, profile, password, client}`. `client` calls the API as that member. */
    async createMember(fields) {
      const { timeZone } = Intl.DateTimeFormat().resolvedOptions();
      const defaults = { email: `${randomUUID()}@example.com`, timeZone };
      return attachClient(await control.post('/members', { ...defaults, ...fields }));
    },
    /** Starts another session, as a second phone does. */
    async signIn(email, password) {
      return attachClient(await createClient(apiUrl).post('/auth/login', { email, password }));
    },
    createOrganization: (fields = {}) => control.post('/organizations', fields),
    createCampaign: createRow('campaigns'),
    createPrivilege: createRow('privileges'),
    createBranch: createRow('branches'),
    addMembership: (member, organization, fields) =>
      member.client.post('/memberships', { orgId: organization.id, ...fields }),
    recordUse: (member, privilege, fields) =>
      member.client.put(`/states/${privilege.id}`, { usageEvent: { id: randomUUID(), ...fields } }),
    listRows: (tableName, params) => control.get(`/tables/${tableName}`, { params }),
    /** @param {'mail' | 'sms' | 'push'} gatewayName */
    listMessages: (gatewayName) => control.get(`/outboxes/${gatewayName}`),
    runCommand: (commandName) => control.post(`/commands/${commandName}`),
  };
};

/** The API's main routes on rows in memory, with the real status codes and none of the rules. */
import { AxiosError } from 'axios';

import { ACCOUNT_ROUTES, authenticateToken, PUBLIC_ROUTES } from './accountRoutes';
import {
  createCampaign,
  createDatabase,
  createMembership,
  createOrganization,
  createPrivilege,
  createProfile,
  createSession,
} from './database';
import { HttpError } from './errors';
import { MEMBER_ROUTES } from './memberRoutes';

const UUID_PATTERN = /[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}/;
const SESSION_ROUTES = { ...ACCOUNT_ROUTES, ...MEMBER_ROUTES };

function routeRequest(database, { method, url, params = {}, data, headers }) {
  const routeName = `${method} ${url.replace(UUID_PATTERN, ':id')}`;
  const body = data ? JSON.parse(data) : {};
  const request = { database, params, body, rowId: url.match(UUID_PATTERN)?.[0] };
  if (PUBLIC_ROUTES[routeName]) return PUBLIC_ROUTES[routeName](request);

  const token = headers.get('Authorization')?.replace('Bearer ', '');
  const profile = authenticateToken(database, token);
  if (url.startsWith('/editor/') && profile.role !== 'editor') {
    throw new HttpError(403, 'forbidden');
  }
  if (!SESSION_ROUTES[routeName]) throw new HttpError(404, 'not_found');
  return SESSION_ROUTES[routeName]({ ...request, token, profile });
}

function buildResponse(config, status, body) {
  const headers = { 'content-type': 'application/json' };
  return { config, status, headers, data: JSON.stringify(body) ?? '' };
}

/**
 * Returns `sendRequest`, an axios adapter for `createFakeNetwork`, and functions that arrange rows.
 * These take the same arguments as those of the real test server.
 */
export function createInMemoryServer() {
  const database = createDatabase();
  return {
    apiUrl: 'https://api.perkbell.invalid',

    async sendRequest(config) {
      try {
        return buildResponse(config, ...routeRequest(database, config));
      } catch (error) {
        if (!(error instanceof HttpError)) throw error;
        const { status, code, message, fieldErrors } = error;
        const response = buildResponse(config, status, { code, message, fieldErrors });
        throw new AxiosError(message, AxiosError.ERR_BAD_REQUEST, config, null, response);
      }
    },

    createMember(fields) {
      const { timeZone } = Intl.DateTimeFormat().resolvedOptions();
      const defaults = { email: `${crypto.randomUUID()}@example.com`, timeZone, isOnboarded: true };
      const profile = createProfile(database, { ...defaults, ...fields });
      const password = database.passwordByUserId.get(profile.id);
      return { ...createSession(database, { ...profile }), password };
    },
    createOrganization: (fields) => createOrganization(database, fields),
    createCampaign: (organization, fields) => createCampaign(database, organization, fields),
    createPrivilege: (organization, fields) => createPrivilege(database, organization, fields),
    addMembership: (member, organization, fields) =>
      createMembership(database, member.profile, { orgId: organization.id, ...fields }),
    listMessages: (gatewayName) => (gatewayName === 'sms' ? database.smsMessages : []),
  };
}

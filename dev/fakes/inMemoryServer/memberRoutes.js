import { createMembership, deleteMemberships, insertRow } from './database';
import { findRow, HttpError, requireFields } from './errors';
import { addOfferClick, applyStateChange, DEFAULT_STATE } from '../../../src/domain/stateChanges';

const buildPage = (items) => ({ items, nextCursor: null });

function listMemberships({ database, profile }) {
  return database.memberships.filter(({ userId }) => userId === profile.id);
}

function findMembership(request) {
  return findRow(listMemberships(request), ({ id }) => id === request.rowId);
}

function findPrivilege({ database, rowId }) {
  return findRow(database.privileges, ({ id, status }) => id === rowId && status !== 'draft');
}

function findOrganization(database, orgId) {
  return findRow(database.organizations, ({ id }) => id === orgId);
}

function buildOrganizationCatalog(database, orgId) {
  return {
    ...findOrganization(database, orgId),
    campaigns: database.campaigns.filter(
      (row) => row.orgId === orgId && row.status === 'published',
    ),
    privileges: database.privileges.filter((row) => row.orgId === orgId && row.status !== 'draft'),
  };
}

/** The fields that derive from the period rule keep their empty values. The app reads none. */
function buildStateOutput({ id, privilegeId, state }) {
  return { id, privilegeId, periodStart: null, usedCount: 0, lastUsedAt: null, ...state };
}

function updateState(request) {
  const { database, profile, body } = request;
  const privilege = findPrivilege(request);
  const membership = findRow(listMemberships(request), ({ orgId }) => orgId === privilege.orgId);
  const keys = { userId: profile.id, membershipId: membership.id, privilegeId: privilege.id };
  const row =
    database.states.find(
      ({ userId, privilegeId }) => userId === profile.id && privilegeId === privilege.id,
    ) ?? insertRow(database.states, { ...keys, state: DEFAULT_STATE });

  const eventDefaults = { usedAt: new Date().toISOString(), amount: null, isReverted: false };
  const usageEvent = body.usageEvent && { ...eventDefaults, ...body.usageEvent };
  const change = { ...keys, privilege, body: { ...body, usageEvent } };
  row.state = applyStateChange(row.state, change);
  const clickId = body.offerClickEvent?.id;
  if (clickId && !database.offerClicks.some(({ id }) => id === clickId)) {
    insertRow(database.offerClicks, { ...change, id: clickId });
  }
  return [200, buildStateOutput(row)];
}

export const MEMBER_ROUTES = {
  'get /catalog'(request) {
    const { database, params } = request;
    const organizationIds = listMemberships(request).map(({ orgId }) => orgId);
    const getRevision = (orgId) => database.revisionByOrgId.get(orgId);
    const organizations = organizationIds
      .filter((orgId) => !params.since?.includes(getRevision(orgId)))
      .map((orgId) => buildOrganizationCatalog(database, orgId));
    const cursor = organizationIds.map(getRevision).join('.');
    return [200, { cursor, organizationIds, organizations }];
  },

  'get /privileges/:id'(request) {
    const privilege = findPrivilege(request);
    const organization = findOrganization(request.database, privilege.orgId);
    return [200, { ...privilege, organization }];
  },

  'get /organizations/:id/branches'({ database, rowId }) {
    findOrganization(database, rowId);
    return [200, { ...buildPage([]), totalCount: 0 }];
  },

  'get /memberships': (request) => [200, buildPage(listMemberships(request))],

  'post /memberships'(request) {
    const { database, profile, body } = request;
    requireFields(body, 'orgId');
    findOrganization(database, body.orgId);
    if (listMemberships(request).some(({ orgId }) => orgId === body.orgId)) {
      throw new HttpError(409, 'duplicate_membership');
    }
    return [201, createMembership(database, profile, body)];
  },

  'patch /memberships/:id': (request) => [
    200,
    Object.assign(findMembership(request), request.body),
  ],

  'delete /memberships/:id'(request) {
    const membership = findMembership(request);
    deleteMemberships(request.database, (row) => row === membership);
    return [204];
  },

  'get /states'({ database, profile }) {
    const isOwn = ({ userId }) => userId === profile.id;
    const items = database.states.filter(isOwn).map(buildStateOutput);
    const offerClickTotals = database.offerClicks.filter(isOwn).reduce(addOfferClick, []);
    return [200, { ...buildPage(items), offerClickTotals }];
  },

  'put /states/:id': updateState,

  // Scheduling is a rule, so these lists stay empty.
  'get /reminders': () => [200, buildPage([])],
  'get /reminders/history': () => [200, buildPage([])],
  'put /reminders/installation': () => [204],
};

const DEFAULT_PASSWORD = 'correct horse battery';

const getTimestamp = () => new Date().toISOString();

export function insertRow(rows, fields) {
  rows.push({ id: crypto.randomUUID(), ...fields });
  return rows.at(-1);
}

export function createDatabase() {
  return {
    profiles: [],
    organizations: [],
    campaigns: [],
    privileges: [],
    memberships: [],
    states: [],
    offerClicks: [],
    smsMessages: [],
    userIdByToken: new Map(),
    passwordByUserId: new Map(),
    codeByPhone: new Map(),
    revisionByOrgId: new Map(),
  };
}

export function createProfile(database, { password = DEFAULT_PASSWORD, ...fields }) {
  const profile = insertRow(database.profiles, {
    authUid: crypto.randomUUID(),
    email: null,
    phone: null,
    displayName: null,
    role: 'member',
    reminderLeadDays: [1, 5],
    quietStart: '22:00',
    quietEnd: '08:00',
    timeZone: 'UTC',
    birthDate: null,
    locationEnabled: true,
    emailRemindersEnabled: false,
    isEmailConfirmed: false,
    isOnboarded: false,
    createdAt: getTimestamp(),
    ...fields,
  });
  database.passwordByUserId.set(profile.id, password);
  return profile;
}

export function createSession(database, profile) {
  const token = crypto.randomUUID();
  database.userIdByToken.set(token, profile.id);
  return { token, profile };
}

export function createOrganization(database, fields) {
  const organization = insertRow(database.organizations, {
    name: `Organization ${database.organizations.length}`,
    type: 'bank',
    logoUrl: null,
    brandColor: null,
    description: '',
    websiteUrl: 'https://organization.example/',
    tiers: [],
    status: 'published',
    updatedAt: getTimestamp(),
    ...fields,
  });
  database.revisionByOrgId.set(organization.id, crypto.randomUUID());
  return organization;
}

function insertCatalogRow(database, rows, organization, fields) {
  database.revisionByOrgId.set(organization.id, crypto.randomUUID());
  return insertRow(rows, { orgId: organization.id, status: 'published', ...fields });
}

export function createCampaign(database, organization, fields) {
  return insertCatalogRow(database, database.campaigns, organization, {
    title: `Campaign ${database.campaigns.length}`,
    pageUrl: 'https://organization.example/campaign',
    startsAt: '2020-01-01',
    endsAt: null,
    ...fields,
  });
}

export function createPrivilege(database, organization, fields) {
  return insertCatalogRow(database, database.privileges, organization, {
    campaignId: null,
    title: `Privilege ${database.privileges.length}`,
    category: 'food',
    ruleSummary: ['Show your card at the till'],
    terms: 'One per customer.',
    eligibleTiers: [],
    channels: ['online', 'in_store'],
    validFrom: '2020-01-01',
    validTo: null,
    renewPeriod: 'none',
    renewInterval: 1,
    renewAnchor: 'valid_from',
    windowDays: null,
    usesPerPeriod: null,
    valueAmount: null,
    currency: fields?.valueAmount ? 'USD' : null,
    isCredit: false,
    validWeekdays: [],
    promoCode: null,
    requiresEnrollment: false,
    verificationDate: null,
    redeemUrl: 'https://organization.example/offer',
    publishedAt: '2020-01-01T00:00:00Z',
    ...fields,
  });
}

export function createMembership(database, profile, fields) {
  return insertRow(database.memberships, {
    userId: profile.id,
    tier: null,
    nickname: null,
    membershipStartDate: null,
    addedAt: getTimestamp(),
    ...fields,
  });
}

/** Deletes the memberships that match, with their states. */
export function deleteMemberships(database, isMatch) {
  const ids = new Set(database.memberships.filter(isMatch).map(({ id }) => id));
  database.memberships = database.memberships.filter(({ id }) => !ids.has(id));
  database.states = database.states.filter(({ membershipId }) => !ids.has(membershipId));
}

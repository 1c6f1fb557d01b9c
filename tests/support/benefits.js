/** Builds benefits without a server, for tests of the rules. */
import { buildBenefit } from '../../src/domain/benefits';
import { DEFAULT_STATE } from '../../src/domain/stateChanges';

export const TODAY = '2027-03-10';

const ORGANIZATION = { id: 'organization', name: 'Larkfield Bank', status: 'published' };
const DEFAULT_PRIVILEGE = {
  orgId: ORGANIZATION.id,
  title: 'Privilege',
  category: 'food',
  ruleSummary: [],
  eligibleTiers: [],
  channels: ['online', 'in_store'],
  validFrom: '2026-01-01',
  validTo: null,
  renewPeriod: 'none',
  renewInterval: 1,
  renewAnchor: 'valid_from',
  windowDays: null,
  usesPerPeriod: null,
  valueAmount: null,
  currency: null,
  isCredit: false,
  validWeekdays: [],
  publishedAt: '2026-01-01T12:00:00Z',
  status: 'published',
};

let lastId = 0;

export function createPrivilege(fields) {
  const currency = fields?.valueAmount ? 'USD' : null;
  return { ...DEFAULT_PRIVILEGE, id: `privilege-${++lastId}`, currency, ...fields };
}

/** `uses` holds the fields of each usage event. Other keys are fields of the privilege. */
export function createBenefit({
  uses = [],
  state,
  organization = ORGANIZATION,
  membership,
  today = TODAY,
  ...fields
} = {}) {
  const privilege = createPrivilege(fields);
  const usageEvents = uses.map((use) => ({
    id: `event-${++lastId}`,
    usageDate: today,
    usedAt: `${today}T12:00:00Z`,
    amount: null,
    isReverted: false,
    valueAmount: use.amount ?? privilege.valueAmount,
    currency: privilege.currency,
    ...use,
  }));
  return buildBenefit({
    privilege,
    organization,
    membership: {
      orgId: organization.id,
      tier: null,
      addedAt: '2026-01-01T12:00:00Z',
      ...membership,
    },
    state: { ...DEFAULT_STATE, usageEvents, ...state },
    birthDate: null,
    today,
  });
}

import {
  buildNonMemberBenefits,
  listCurrentCampaigns,
  listTierPrivileges,
  needsMembershipStartDate,
  partitionTierBenefits,
  summarizeMemberships,
} from './organizations';
import { createBenefit, createPrivilege, TODAY } from '../../tests/support/benefits';

const YESTERDAY = '2027-03-09';
const TOMORROW = '2027-03-11';

function createOrganization(fields) {
  return { id: 'bank', status: 'published', tiers: [], campaigns: [], privileges: [], ...fields };
}

function summarizeMembership(organization, benefitFieldsList = [], tier = null) {
  const membership = { id: 'membership', orgId: organization.id, tier };
  const benefits = benefitFieldsList.map((fields) =>
    createBenefit({ organization, membership, ...fields }),
  );
  const organizationById = { [organization.id]: organization };
  return summarizeMemberships({ memberships: [membership], organizationById, benefits }, TODAY)[0];
}

test('a campaign is current from its first day to its last, the earliest end first', () => {
  const campaigns = [
    { id: 'ongoing', startsAt: TODAY, endsAt: null },
    { id: 'ended', startsAt: YESTERDAY, endsAt: YESTERDAY },
    { id: 'upcoming', startsAt: TOMORROW, endsAt: null },
    { id: 'lastDay', startsAt: YESTERDAY, endsAt: TODAY },
  ];

  const currentCampaigns = listCurrentCampaigns(createOrganization({ campaigns }), TODAY);

  expect(currentCampaigns.map(({ id }) => id)).toEqual(['lastDay', 'ongoing']);
});

test("a tier's privileges exclude ended and archived ones and those of other tiers", () => {
  const expectedPrivileges = [{ validTo: TODAY }, { eligibleTiers: ['Silver'] }].map(
    createPrivilege,
  );
  const excludedPrivileges = [
    { validTo: YESTERDAY },
    { status: 'archived' },
    { eligibleTiers: ['Gold'] },
  ].map(createPrivilege);
  const privileges = [...expectedPrivileges, ...excludedPrivileges];

  expect(listTierPrivileges({ privileges }, 'Silver', TODAY)).toEqual(expectedPrivileges);
});

test.each([
  [{ renewAnchor: 'membership_start_date' }, true],
  [{ renewAnchor: 'membership_start_date', eligibleTiers: ['Gold'] }, false],
  [{ renewAnchor: 'membership_start_date', validTo: YESTERDAY }, false],
  [{ renewAnchor: 'birth_date' }, false],
])('with the privilege %j, that Silver needs a start date is %s', (fields, expected) => {
  const privileges = [createPrivilege(fields)];

  expect(needsMembershipStartDate({ privileges }, 'Silver', TODAY)).toBe(expected);
});

test('activeCount excludes used, hidden and expired benefits and those of other tiers', () => {
  const summary = summarizeMembership(createOrganization(), [
    {},
    { validTo: TODAY },
    { usesPerPeriod: 1, uses: [{}] },
    { state: { dismissed: true } },
    { validTo: YESTERDAY },
    { eligibleTiers: ['Gold'] },
  ]);

  expect(summary.activeCount).toBe(2);
});

test('useCount includes the uses of archived privileges and excludes reverted ones', () => {
  const summary = summarizeMembership(createOrganization(), [
    { uses: [{}, { isReverted: true }] },
    { status: 'archived', uses: [{}] },
  ]);

  expect(summary.useCount).toBe(2);
});

test('an archived organization offers nothing and asks for no tier', () => {
  const campaigns = [{ startsAt: YESTERDAY, endsAt: null }];
  const organization = createOrganization({ status: 'archived', tiers: ['Gold'], campaigns });

  expect(summarizeMembership(organization, [{}])).toMatchObject({
    isOffered: false,
    isTierMissing: false,
    activeCount: 0,
    campaigns: [],
  });
});

test('a membership whose organization has not synced yet has no summary', () => {
  const data = { memberships: [{ orgId: 'bank' }], organizationById: {}, benefits: [] };

  expect(summarizeMemberships(data, TODAY)).toEqual([]);
});

test("a tier's benefits are split into usable and other ones, without those of other tiers", () => {
  const usable = createBenefit();
  const upcoming = createBenefit({ validFrom: TOMORROW });
  const otherTier = createBenefit({ eligibleTiers: ['Gold'] });

  expect(partitionTierBenefits([upcoming, otherTier, usable], TODAY)).toEqual({
    usableBenefits: [usable],
    otherBenefits: [upcoming],
  });
});

test("a non-member sees every tier's current privileges, and is eligible for none", () => {
  const privileges = [{ eligibleTiers: ['Gold'] }, { validTo: YESTERDAY }].map(createPrivilege);

  expect(buildNonMemberBenefits(createOrganization({ privileges }), null, TODAY)).toMatchObject([
    { id: privileges[0].id, isEligible: false },
  ]);
});

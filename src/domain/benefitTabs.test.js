import { buildTabSections } from './benefitTabs';
import { createBenefit, TODAY } from '../../tests/support/benefits';

const BENEFITS = [
  { title: 'ongoing' },
  { title: 'ends in June', validTo: '2027-06-30' },
  { title: 'ends in 3 days', validTo: '2027-03-13' },
  {
    title: 'resets in 2 days',
    validFrom: '2027-01-12',
    renewPeriod: 'monthly',
    usesPerPeriod: 2,
    uses: [{}],
  },
  { title: 'used up', usesPerPeriod: 1, uses: [{}] },
  { title: 'upcoming', validFrom: '2027-05-01' },
  { title: 'needs a birthday', renewPeriod: 'yearly', renewAnchor: 'birth_date' },
  { title: 'ended 30 days ago', validTo: '2027-02-08' },
  { title: 'ended 31 days ago', validTo: '2027-02-07' },
  { title: 'hidden', state: { dismissed: true } },
  { title: 'archived', status: 'archived' },
  { title: 'other tier', eligibleTiers: ['Gold'] },
].map(createBenefit);

function listTitlesBySection(tab) {
  const sections = Object.entries(buildTabSections(tab, BENEFITS, TODAY));
  return Object.fromEntries(
    sections.map(([name, benefits]) => [name, benefits.map(({ privilege }) => privilege.title)]),
  );
}

test('Active lists the available benefits, earliest period end first', () => {
  expect(listTitlesBySection('active')).toEqual({
    main: ['resets in 2 days', 'ends in 3 days', 'ends in June', 'ongoing'],
  });
});

test('Expiring lists the expiring benefits, then those that reset soon', () => {
  expect(listTitlesBySection('expiring')).toEqual({
    main: ['ends in 3 days'],
    resettingSoon: ['resets in 2 days'],
  });
});

test('Unused leaves out a benefit with a use in this period', () => {
  expect(listTitlesBySection('unused')).toEqual({
    main: ['ends in 3 days', 'ends in June', 'ongoing'],
  });
});

test('All adds the used, upcoming, undated, recently expired and hidden benefits', () => {
  expect(listTitlesBySection('all')).toEqual({
    available: ['resets in 2 days', 'ends in 3 days', 'ends in June', 'ongoing'],
    missingDate: ['needs a birthday'],
    used: ['used up'],
    upcoming: ['upcoming'],
    expired: ['ended 30 days ago'],
    hidden: ['hidden'],
  });
});

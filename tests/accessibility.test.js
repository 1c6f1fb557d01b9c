import { screen } from '@testing-library/react-native';

import { pressButton, pressTab, renderApp } from './support/renderApp';
import { getDateFromToday, server } from './support/server';

const INPUT_TYPES = ['TextInput', 'RCTSwitch', 'AndroidSwitch'];

/** A `Pressable` renders a host view with `onClick`. */
function listControls() {
  return screen.UNSAFE_root.findAll(
    ({ type, props }) =>
      typeof type === 'string' && (Boolean(props.onClick) || INPUT_TYPES.includes(type)),
  );
}

function hasRoleAndLabel({ type, props }) {
  const hasRole = INPUT_TYPES.includes(type) || Boolean(props.role ?? props.accessibilityRole);
  return (
    hasRole && Boolean(props.accessibilityLabel ?? (type === 'TextInput' && props['aria-label']))
  );
}

function expectLabeledControls() {
  const controls = listControls();
  expect(controls.length).toBeGreaterThan(0);
  expect(
    controls.filter((control) => !hasRoleAndLabel(control)).map(({ props }) => Object.keys(props)),
  ).toEqual([]);
}

async function createEditorWithBenefit() {
  const editor = await server.createMember({ role: 'editor' });
  const organization = await server.createOrganization({ name: 'Alder Health', tiers: ['Plus'] });
  await server.createCampaign(organization);
  await server.createBranch(organization, { name: 'Brightside Dental' });
  const privilege = await server.createPrivilege(organization, {
    title: 'Dental credit',
    validTo: getDateFromToday(6),
    valueAmount: 9000,
    isCredit: true,
    promoCode: 'SMILE',
    requiresEnrollment: true,
  });
  await server.addMembership(editor, organization, { tier: 'Plus' });
  await server.recordUse(editor, privilege, { usageDate: getDateFromToday(0), amount: 1000 });
  return editor;
}

const EDITOR_AREA = ['Settings', /^Catalog editor/];

test.each([
  ['Benefits', 'Benefits', [], 'Dental credit'],
  [
    'Privilege Detail and its amount sheet',
    'Benefits',
    [/^Dental credit/, 'Mark as used'],
    /^Amount/,
  ],
  ['History', 'Benefits', [/History$/], 'By organization'],
  ['Search', 'Benefits', ['Search'], 'Is there a benefit for that?'],
  ['Reminders', 'Benefits', [/^Reminders/], /^Upcoming/],
  ['Settings', 'Benefits', ['Settings'], 'Sign out'],
  [
    'Organization Detail and its tier sheet',
    'Organizations',
    [/^Alder Health,/, 'Edit tier'],
    'Save changes',
  ],
  ['Add Organization', 'Organizations', ['Add an organization'], 'Insurer'],
  ['Nearby', 'Nearby', [], 'Brightside Dental'],
  ['Discover', 'Discover', [], 'Yours'],
  ['For You', 'For You', [], "You're all caught up"],
  ['the organization form', 'Benefits', [...EDITOR_AREA, 'New organization'], 'Website'],
  ['Import', 'Benefits', [...EDITOR_AREA, /^Import/], /^Import branches|^Import privileges/],
])(
  'every control of %s has a role and a label',
  async (_screenName, tabName, buttonNames, expectedText) => {
    await renderApp({ member: await createEditorWithBenefit() });
    await screen.findByText('Dental credit');

    await pressTab(new RegExp(`^${tabName}`));
    for (const buttonName of buttonNames) await pressButton(buttonName);
    await screen.findAllByText(expectedText);

    expectLabeledControls();
  },
);

test('every control of Sign in has a role and a label', async () => {
  await renderApp();
  await screen.findByText('Sign in');

  expectLabeledControls();
});

test('every control of Onboarding has a role and a label', async () => {
  await renderApp({ member: await server.createMember({ isOnboarded: false }) });
  await screen.findByText('Get started');

  expectLabeledControls();
});

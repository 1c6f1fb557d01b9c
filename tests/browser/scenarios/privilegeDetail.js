const { randomUUID } = require('node:crypto');

const { chainSteps, createPressStep, createScrollStep, createWaitStep } = require('../steps');

const DEMO_LOGIN = 'sam@example.com';
const OFFER_URL = 'https://larkfield.example/offer';
const CREDIT = { renewPeriod: 'monthly', isCredit: true, valueAmount: 5000 };
const BIRTHDAY = { renewPeriod: 'yearly', renewAnchor: 'birth_date', windowDays: 14 };

async function openLink({ page }, privilegeId) {
  await page.waitForFunction(() => window.previewServices);
  await page.evaluate(
    (url) => window.previewServices.links.openLink(url),
    `perkbell://benefits/${privilegeId}`,
  );
}

/** A scenario on a privilege of the demo catalog. `takeSteps` must not change data. */
function buildDemoScenario(name, title, takeSteps, options) {
  return {
    name: `detail-${name}`,
    login: DEMO_LOGIN,
    async run(phone) {
      const [privilege] = await phone.server.listRows('privileges', { title });
      await openLink(phone, privilege.id);
      await phone.waitForText('Full terms');
      await takeSteps?.(phone);
    },
    ...options,
  };
}

/** A scenario with its own member, who has used the privilege once, long ago. */
function buildOwnScenario(name, fields, takeSteps, options) {
  return {
    name: `detail-${name}`,
    async login(server) {
      const member = await server.createMember();
      const organization = await server.createOrganization({ name: 'Quayside Bank' });
      const privilege = await server.createPrivilege(organization, {
        title: 'Dinner at partner restaurants',
        ruleSummary: ['Pay with your card', 'Book at least a day ahead'],
        channels: ['online'],
        redeemUrl: OFFER_URL,
        valueAmount: 1400,
        ...fields,
      });
      await server.addMembership(member, organization);
      await server.recordUse(member, privilege, { usageDate: '2024-01-15' });
      return { ...member, privilege };
    },
    async run(phone) {
      await openLink(phone, phone.member.privilege.id);
      await phone.waitForText('Full terms');
      await takeSteps?.(phone);
    },
    ...options,
  };
}

function buildLinkScenario(name, expectedText, options) {
  return {
    name: `detail-${name}`,
    login: DEMO_LOGIN,
    async run(phone) {
      await openLink(phone, randomUUID());
      if (expectedText) await phone.waitForText(expectedText);
      else await phone.page.getByRole('button', { name: 'Back' }).waitFor();
    },
    ...options,
  };
}

const DINING_TITLE = 'Monthly dining credit';

module.exports = [
  buildDemoScenario('credit', DINING_TITLE),
  buildDemoScenario('credit-facts', DINING_TITLE, createScrollStep('Category')),
  buildDemoScenario('credit-history', DINING_TITLE, createScrollStep('Show earlier uses')),
  buildDemoScenario('allowance', 'Airport lounge visits'),
  buildDemoScenario('used', 'A free drink every month'),
  buildDemoScenario('hidden', 'Pet insurance, 15% off'),
  buildDemoScenario(
    'long-title',
    'Books, courses and conference tickets for your professional growth, paid by work',
  ),
  buildDemoScenario('requires-membership', 'Culture day pass'),
  buildDemoScenario('organization-loading', 'Culture day pass', createPressStep(/^More from/), {
    pendingPath: '/organizations/',
  }),
  buildDemoScenario(
    'organization-error',
    'Culture day pass',
    chainSteps(createPressStep(/^More from/), createWaitStep("This didn't load")),
    { failingPath: '/organizations/' },
  ),
  buildDemoScenario('terms', DINING_TITLE, createPressStep(/^Full terms/)),
  buildDemoScenario('menu', DINING_TITLE, createPressStep('More actions')),
  buildDemoScenario(
    'report',
    DINING_TITLE,
    createPressStep('More actions', 'Report as wrong or ended'),
  ),
  buildDemoScenario('undo', DINING_TITLE, createPressStep(/^Undo the use/)),
  buildDemoScenario('amount', DINING_TITLE, createPressStep('Mark as used')),
  buildDemoScenario('amount-error', DINING_TITLE, async (phone) => {
    await phone.pressButton('Mark as used');
    await phone.typeText('Amount (USD)', '80');
    await phone.pressButton('Save');
  }),
  buildDemoScenario('branches-error', DINING_TITLE, createScrollStep('Retry loading'), {
    failingPath: '/organizations/',
  }),
  buildDemoScenario('offline', DINING_TITLE, async (phone) => {
    await phone.setConnected(false);
    await phone.pressButton('Go to offer');
  }),
  buildOwnScenario(
    'marked',
    { renewPeriod: 'monthly', usesPerPeriod: 1 },
    createPressStep('Mark as used'),
  ),
  buildOwnScenario('earlier-use', {}, createPressStep('More actions', 'Record an earlier use')),
  buildOwnScenario('enrollment', { ...CREDIT, requiresEnrollment: true, promoCode: 'DINE-2FOR1' }),
  buildOwnScenario('missing-date', BIRTHDAY),
  buildOwnScenario('birthday', BIRTHDAY, createPressStep('Add birthday')),
  buildOwnScenario('expired', { validTo: '2024-06-30' }),
  buildOwnScenario('archived', { status: 'archived' }),
  buildOwnScenario('other-tier', { eligibleTiers: ['Platinum'] }),
  buildOwnScenario('broken-page', {}, createPressStep('Go to offer'), {
    services: { browser: { statusByUrl: { [OFFER_URL]: 404 } } },
  }),
  buildLinkScenario('loading', null, { pendingPath: '/privileges/' }),
  buildLinkScenario('error', 'Retry', { failingPath: '/privileges/' }),
  buildLinkScenario('not-found', "We couldn't find this benefit"),
];

const { randomUUID } = require('node:crypto');

const { createScenarioBuilder, LONG_TITLE, openCatalog } = require('../editorSteps');

async function openList(phone, listLabel) {
  await openCatalog(phone);
  await phone.pressControl('radio', listLabel);
}

async function openRow(phone, listLabel, name) {
  await openList(phone, listLabel);
  await phone.typeText(`Search ${listLabel.toLowerCase()}`, name);
  await phone.pressButton(new RegExp(`^${name}`));
  await phone.waitForText(/^Edit /);
}

async function openDraft(phone) {
  await openRow(phone, 'Privileges', 'Off-peak rail discount');
  await phone.waitForText('What members will see');
}

/** Opens a new draft, which no member can see. */
async function openNewDraft(phone) {
  const { items } = await phone.member.client.get('/editor/organizations?q=Voltaic');
  const title = `Winter bonus ${randomUUID().slice(0, 4)}`;
  const privilege = await phone.server.createPrivilege(items[0], { title, status: 'draft' });
  await openRow(phone, 'Privileges', title);
  await phone.waitForText('What members will see');
  return privilege;
}

const buildScenario = createScenarioBuilder('editor');

module.exports = [
  ...['Organizations', 'Campaigns', 'Privileges', 'Branches'].map((listLabel) =>
    buildScenario(`list-${listLabel.toLowerCase()}`, async (phone) => {
      await openList(phone, listLabel);
      await phone.waitForText('Published');
    }),
  ),
  buildScenario('list-loading', (phone) => openList(phone, 'Privileges'), {
    pendingPath: '/editor',
  }),
  buildScenario(
    'list-error',
    async (phone) => {
      await openList(phone, 'Privileges');
      await phone.waitForText('Retry');
    },
    { failingPath: '/editor' },
  ),
  buildScenario('list-offline', async (phone) => {
    await openList(phone, 'Organizations');
    await phone.setConnected(false);
    await phone.pressControl('radio', 'Campaigns');
    await phone.waitForText('Needs connection');
  }),
  buildScenario('list-empty', async (phone) => {
    await openList(phone, 'Privileges');
    await phone.pressButton('Filters');
    await phone.pressControl('radio', 'Archived');
    await phone.pressButton('Show results');
    await phone.typeText('Search privileges', 'zeppelin');
    await phone.waitForText('No privileges match');
  }),
  buildScenario('list-filters', async (phone) => {
    await openList(phone, 'Privileges');
    await phone.pressButton('Filters');
  }),
  buildScenario('form-organization', (phone) => openRow(phone, 'Organizations', 'Larkfield Bank')),
  buildScenario('form-organization-tiers', async (phone) => {
    await openRow(phone, 'Organizations', 'Larkfield Bank');
    await phone.pressButton('Remove tier 2');
    await phone.pressButton('Save');
    await phone.scrollToText("can't be removed");
  }),
  buildScenario('form-campaign', (phone) => openRow(phone, 'Campaigns', 'Go by rail')),
  buildScenario('form-branch', async (phone) => {
    await openList(phone, 'Branches');
    await phone.pressButton('New branch');
    await phone.typeText('Latitude', '45.5202, -122.6742');
  }),
  buildScenario('form-branch-privileges', async (phone) => {
    await openRow(phone, 'Branches', 'Alder Clinic, Downtown');
    await phone.page.getByRole('switch', { name: 'All in-store privileges' }).uncheck();
    await phone.pressButton(/^Privileges:/);
    await phone.waitForText('Done');
  }),
  buildScenario('form-loading', (phone) => openRow(phone, 'Campaigns', 'Go by rail'), {
    pendingPath: '/editor/campaigns/',
  }),
  buildScenario(
    'form-error',
    async (phone) => {
      await openRow(phone, 'Campaigns', 'Go by rail');
      await phone.waitForText('Retry');
    },
    { failingPath: '/editor/campaigns/' },
  ),
  buildScenario('form-offline', async (phone) => {
    await openRow(phone, 'Campaigns', 'Go by rail');
    await phone.typeText('Title', LONG_TITLE);
    await phone.setConnected(false);
    await phone.pressButton('Save draft');
    await phone.waitForText('Needs connection');
  }),
  buildScenario('form-picker', async (phone) => {
    await openList(phone, 'Campaigns');
    await phone.pressButton('New campaign');
    await phone.pressButton(/^Organization:/);
  }),
  buildScenario('privilege-draft', openDraft),
  buildScenario('privilege-archived', async (phone) => {
    await openRow(phone, 'Privileges', '10 cents off every gallon');
    await phone.waitForText('Restore');
  }),
  buildScenario('privilege-rules', async (phone) => {
    await openRow(phone, 'Privileges', 'Quarterly rideshare credit');
    await phone.scrollToText('Add rule');
  }),
  buildScenario('privilege-errors', async (phone) => {
    await openList(phone, 'Privileges');
    await phone.pressButton('New privilege');
    await phone.typeText('Title', LONG_TITLE);
    await phone.typeText('Offer link', 'http://larkfield.example/rail');
    await phone.pressButton('Publish');
    await phone.scrollToText('Valid from');
  }),
  buildScenario('privilege-periods', async (phone) => {
    await openRow(phone, 'Privileges', 'Quarterly rideshare credit');
    await phone.scrollToText('Next periods');
  }),
  buildScenario('privilege-value', async (phone) => {
    await openRow(phone, 'Privileges', 'Monthly dining credit');
    await phone.scrollToText('Can be spent in parts');
  }),
  buildScenario('privilege-options', async (phone) => {
    await openRow(phone, 'Privileges', 'Monthly dining credit');
    await phone.pressButton(/^More options/);
    await phone.scrollToText('Usable for the first days only');
  }),
  buildScenario('privilege-archive', async (phone) => {
    await openRow(phone, 'Privileges', 'Monthly dining credit');
    await phone.pressButton('Archive privilege');
  }),
  buildScenario('privilege-conflict', async (phone) => {
    const { id } = await openNewDraft(phone);
    const otherEditor = await phone.server.createMember({
      role: 'editor',
      displayName: 'Dana Reyes',
    });
    await otherEditor.client.patch(`/editor/privileges/${id}`, {
      version: 1,
      title: 'Winter bonus points',
      terms: 'Two per customer.',
    });
    await phone.typeText('Title', 'Double points in winter');
    await phone.pressButton('Save draft');
    await phone.waitForText('You both changed');
  }),
  buildScenario('privilege-history', async (phone) => {
    const { id } = await openNewDraft(phone);
    await phone.member.client.patch(`/editor/privileges/${id}`, { version: 1, usesPerPeriod: 2 });
    await phone.page.evaluate(() => window.previewServices.device.setForeground(true));
    await phone.scrollToText('Edited by');
  }),
];

const { randomUUID } = require('node:crypto');

const { createScenarioBuilder, openCatalog } = require('../editorSteps');

const HEADER = 'Store Name,Street,City,ZIP,LAT,LNG,Phone';

const buildFile = (name, ...lines) => ({ name, content: lines.join('\n') });

function buildStoreFile(rowCount, isBadRow) {
  const lines = Array.from({ length: rowCount }, (_, index) => {
    const position = isBadRow(index) ? '-122.41,45.52' : '45.52,-122.41';
    return `Store ${index},${index} Oak St,Portland,97204,${position},555-0100`;
  });
  return buildFile('stores-january.csv', HEADER, ...lines);
}

const STORE_FILE = buildStoreFile(412, (index) => index === 55 || index === 201);
const UNMAPPED_FILE = buildFile(
  'All stores and kiosks in the Pacific Northwest (final, January 2027).csv',
  'Name,Address,Distance north of the equator in degrees,Opening hours',
  'Pearl,1 Oak St,45.5,9-5',
);
const DATE_FILE = buildFile(
  'spring-offers.csv',
  'Offer,Start date,URL',
  'Free refill,01/02/2027,https://ember.example/refill',
);

async function openImport(phone) {
  await openCatalog(phone);
  await phone.pressButton('Import a spreadsheet');
}

async function chooseOrganization(phone, name = 'Ember Coffee') {
  await phone.pressButton(/^Organization:/);
  await phone.typeText('Find organizations', name);
  await phone.pressControl('radio', new RegExp(`^${name}`));
}

async function chooseFile(phone, file) {
  await phone.page.evaluate((value) => window.previewServices.filePicker.queueFile(value), file);
  await phone.pressButton('Choose a file');
}

async function previewFile(phone, file, { tab = 'Branches', organizationName } = {}) {
  await openImport(phone);
  await phone.pressTab(tab);
  await chooseOrganization(phone, organizationName);
  await chooseFile(phone, file);
}

async function previewStores(phone, options) {
  await previewFile(phone, STORE_FILE, options);
  await phone.waitForText('Import 410 rows, skip 2');
}

const buildScenario = createScenarioBuilder('import');

module.exports = [
  buildScenario('setup', async (phone) => {
    await openImport(phone);
    await phone.pressButton('Choose a file');
  }),
  buildScenario('loading', (phone) => previewFile(phone, STORE_FILE), {
    pendingPath: '/editor/imports',
  }),
  buildScenario('error', (phone) => previewFile(phone, STORE_FILE), {
    failingPath: '/editor/imports',
  }),
  buildScenario('preview', previewStores),
  buildScenario('offline', async (phone) => {
    await previewStores(phone);
    await phone.setConnected(false);
    await phone.pressButton(/^Import 410/);
    await phone.waitForText('connection was lost');
  }),
  buildScenario('change-menu', async (phone) => {
    await previewStores(phone);
    await phone.pressButton('Change');
  }),
  buildScenario('discard', async (phone) => {
    await previewStores(phone);
    await phone.pressButton('Back');
  }),
  buildScenario('address-sheet', async (phone) => {
    await previewStores(phone);
    await phone.pressButton(/^Address:/);
  }),
  buildScenario('many-problems', async (phone) => {
    await previewFile(phone, buildStoreFile(30_000, Boolean));
    await phone.waitForText('Import 1 row, skip 29,999');
    await phone.scrollToText('Columns left out');
  }),
  buildScenario('missing-columns', async (phone) => {
    await previewFile(phone, UNMAPPED_FILE);
    await phone.waitForText('No column for');
  }),
  buildScenario('column-sheet', async (phone) => {
    await previewFile(phone, UNMAPPED_FILE);
    await phone.pressButton(/^Latitude:/);
  }),
  buildScenario('date-question', async (phone) => {
    await previewFile(phone, DATE_FILE, { tab: 'Privileges' });
    await phone.waitForText('Day first');
  }),
  buildScenario('refused', async (phone) => {
    await previewFile(phone, buildFile('brochure.pdf', '%PDF-1.7'));
    await phone.waitForText('Choose another file');
  }),
  buildScenario('result', async (phone) => {
    // Members do not see an archived organization, so the demo catalog stays as it is.
    const organizationName = `Quill Books ${randomUUID().slice(0, 4)}`;
    await phone.server.createOrganization({ name: organizationName, status: 'archived' });
    await previewStores(phone, { organizationName });
    await phone.pressButton(/^Import 410/);
    await phone.waitForText('410 branches imported');
  }),
];

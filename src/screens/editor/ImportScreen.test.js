import { Buffer } from 'node:buffer';
import fs from 'node:fs';

import { screen, waitFor } from '@testing-library/react-native';

import {
  chooseOrganization,
  dropNextResponse,
  expectText,
  openCatalog,
  pressOption,
} from '../../../tests/support/editorArea';
import { buildCsvFile, openImport } from '../../../tests/support/imports';
import { pressButton, typeText } from '../../../tests/support/renderApp';
import { createUniqueName, getDateFromToday, server } from '../../../tests/support/server';

const HEADER = 'Name,Address,Lat,Lon';
const BRANCH_FILE = buildCsvFile(HEADER, 'Pearl,1 Oak St,45.5,-122.6');

/** Returns an array that collects the URL of every upload. */
function recordUploads({ network }) {
  const urls = [];
  network.setInterceptor((config, forwardRequest) => {
    if (config.url.startsWith('/editor/imports')) urls.push(config.url);
    return forwardRequest(config);
  });
  return urls;
}

test('a Windows-1252 file with semicolons and decimal commas is imported intact', async () => {
  const { chooseFile, listRows } = await openImport();
  const text = 'Name;Address;Lat;Lon\r\nMünchen;Straße 1;48,137;11,575\r\n';
  await chooseFile({ name: 'filialen.csv', content: [...Buffer.from(text, 'latin1')] });

  await pressButton('Import 1 row');

  await expectText('1 branch imported');
  expect(await listRows()).toMatchObject([{ name: 'München', address: 'Straße 1', lat: 48.137 }]);
});

test('an XLSX file with a title row and a date cell is imported without a question', async () => {
  const { chooseFile, listRows } = await openImport('privileges');
  const content = fs.readFileSync(require.resolve('../../../tests/support/offers.xlsx'));
  await chooseFile({ name: 'offers.xlsx', content });

  await pressButton('Import 1 row');

  await expectText('1 privilege imported');
  expect(await listRows()).toMatchObject([{ title: 'Café refill', validFrom: '2027-02-01' }]);
});

test('the same file a second time has nothing to import', async () => {
  const { chooseFile, listRows } = await openImport();
  await chooseFile(BRANCH_FILE);
  await pressButton('Import 1 row');
  await pressButton('Import another');

  await chooseFile(BRANCH_FILE);

  await expectText('1 row is already up to date.');
  expect(screen.getByRole('button', { name: 'Nothing to import' })).toBeDisabled();
  expect(await listRows()).toHaveLength(1);
});

test('of 100 rows, 3 bad ones are listed with row, column and cause, and 97 are saved', async () => {
  const { chooseFile, listRows } = await openImport();
  const lines = Array.from({ length: 100 }, (_, index) => `Shop ${index},1 Oak St,45.5,-122.6`);
  lines[3] = 'Swapped,1 Oak St,-122.6,45.5';
  lines[48] = ',1 Oak St,45.5,-122.6';
  lines[99] = 'Unknown,1 Oak St,45.5,west';

  await chooseFile(buildCsvFile(HEADER, ...lines));

  for (const text of ['Row 5 · Lat', 'Row 50 · Name', 'Row 101 · Lon', /swapped\?/]) {
    await expectText(text);
  }
  expect(screen.getByLabelText('New: 97')).toBeOnTheScreen();
  await pressButton('Import 97 rows, skip 3');
  await expectText('97 branches imported');
  expect(screen.getByText('Row 101 · Lon')).toBeOnTheScreen();
  expect(await listRows()).toHaveLength(97);
});

test('a file without coordinate columns is refused until they are chosen', async () => {
  const { chooseFile, listRows } = await openImport();
  await chooseFile(buildCsvFile('Name,Address,Up,Across', 'Pearl,1 Oak St,45.5,-122.6'));
  await expectText('No column for Latitude, Longitude');
  expect(screen.getByRole('button', { name: 'Import' })).toBeDisabled();

  await pressButton('Latitude: Choose a column');
  await pressOption('Up');
  await pressButton('Longitude: Choose a column');
  await pressOption('Across');
  await pressButton('Import 1 row');

  await expectText('1 branch imported');
  expect(await listRows()).toMatchObject([{ name: 'Pearl', lat: 45.5, lon: -122.6 }]);
});

test('several address columns are joined in the order they were chosen', async () => {
  const { chooseFile, listRows } = await openImport();
  await chooseFile(buildCsvFile(`Wing,Mall,${HEADER}`, 'East,Lloyd,Pearl,1 Oak St,45.5,-122.6'));

  await pressButton('Address: Address');
  await pressOption('Mall', 'checkbox');
  await pressOption('Wing', 'checkbox');
  await pressButton('Done');
  await screen.findByRole('button', { name: 'Address: Address, Mall, Wing' });
  await pressButton('Import 1 row');

  await expectText('1 branch imported');
  expect(await listRows()).toMatchObject([{ address: '1 Oak St, Lloyd, East' }]);
});

test.each([
  [/^Day first/, '2027-02-01'],
  [/^Month first/, '2027-01-02'],
])('an ambiguous date is asked, and the answer %s saves %s', async (answer, validFrom) => {
  const { chooseFile, listRows } = await openImport('privileges');
  await chooseFile(buildCsvFile('Title,Valid from,URL', 'Lounge,01/02/2027,https://a.example/'));
  await expectText(/day or the month come first in “01\/02\/2027”/);
  expect(screen.getByRole('button', { name: 'Import' })).toBeDisabled();

  await pressOption(answer);
  await pressButton('Import 1 row');

  await expectText('1 privilege imported');
  expect(await listRows()).toMatchObject([{ validFrom, status: 'draft' }]);
});

test('the date question goes away when the ambiguous column is left out', async () => {
  const { chooseFile } = await openImport('privileges');
  const row = 'Lounge,2027-01-01,01/02/2027,https://a.example/';
  await chooseFile(buildCsvFile('Title,Valid from,Expires,URL', row));

  await pressButton('Valid to: Expires');
  await pressOption("Don't import");

  await expectText('Import 1 row');
  expect(screen.queryByText('Day first')).not.toBeOnTheScreen();
});

test('a file that is not a table is refused, and another can be chosen', async () => {
  const { chooseFile } = await openImport();
  await chooseFile({ name: 'logo.png', content: [0x89, 0x50, 0x4e, 0x47, 13, 10, 26, 10, 0, 0] });
  await expectText('This file is not a table. Choose a CSV or XLSX file.');

  await chooseFile(BRANCH_FILE, 'Choose another file');

  await expectText('Import 1 row');
});

test('an oversized file is refused with the limit, and is not uploaded', async () => {
  const { chooseFile, services } = await openImport();
  const uploadUrls = recordUploads(services);

  await chooseFile(buildCsvFile('x'.repeat(20 * 1024 * 1024 + 1)));

  await expectText(/larger than 20 MB/);
  expect(uploadUrls).toEqual([]);
});

test('a file cannot be chosen before the organization', async () => {
  await openCatalog();
  await pressButton('Import a spreadsheet');

  await pressButton('Choose a file');

  await expectText('Choose the organization first.');
});

test('a preview that failed offline loads on Retry', async () => {
  const { chooseFile, services } = await openImport();
  services.network.setConnected(false);
  await chooseFile(BRANCH_FILE);
  await expectText('Needs connection');
  services.network.setConnected(true);

  await pressButton('Retry');

  await expectText('Import 1 row');
});

test('an import whose response is lost keeps the preview, and a repeat adds no duplicate', async () => {
  const { chooseFile, listRows, services } = await openImport();
  await chooseFile(BRANCH_FILE);
  await expectText('Import 1 row');
  dropNextResponse(services, '/editor/imports/branches');
  await pressButton('Import 1 row');
  await expectText(/connection was lost/);
  const uploadUrls = recordUploads(services);

  await pressButton('Import 1 row');

  await expectText('No rows changed');
  expect(uploadUrls).toHaveLength(1);
  expect(await listRows()).toHaveLength(1);
});

test('leaving a preview asks first, and discarding it saves nothing', async () => {
  const { chooseFile, listRows } = await openImport();
  await chooseFile(BRANCH_FILE);
  await expectText('Import 1 row');

  await pressButton('Back');
  await pressButton('Discard');

  await expectText('Catalog');
  expect(await listRows()).toEqual([]);
});

test('an import that ends after the editor has left is reported in a toast', async () => {
  const { chooseFile, services } = await openImport();
  await chooseFile(BRANCH_FILE);
  await expectText('Import 1 row');
  const catalogShown = waitFor(() => expect(screen.getByText('Catalog')).toBeOnTheScreen());
  services.network.setInterceptor((config, forwardRequest) =>
    catalogShown.then(() => forwardRequest(config)),
  );
  await pressButton('Import 1 row');
  await screen.findByRole('button', { name: 'Import 1 row', busy: true });

  await pressButton('Back');

  await expectText('1 branch imported');
});

test('the catalog list shows the imported rows after Done', async () => {
  const { chooseFile, organization } = await openImport();
  const name = createUniqueName('Pearl');
  await pressButton('Back');
  await pressOption('Branches');
  await typeText('Search branches', name);
  await expectText('No branches match');
  await pressButton('Import a spreadsheet');
  await chooseOrganization(organization.name);
  await chooseFile(buildCsvFile(HEADER, `${name},1 Oak St,45.5,-122.6`));
  await pressButton('Import 1 row');

  await pressButton('Done');

  await expectText(name);
});

test('an export is shared with its byte order mark, and imports again unchanged', async () => {
  const { chooseFile, organization, services } = await openImport();
  await server.createBranch(organization, { name: 'München' });

  await pressButton(/^Export branches/);

  await waitFor(() => expect(services.sharing.sharedFiles).toHaveLength(1));
  const [{ name, content }] = services.sharing.sharedFiles;
  expect(name).toMatch(new RegExp(`^ember-\\w{8}-branches-${getDateFromToday(0)}\\.csv$`));
  expect(Buffer.from(content).toString()).toMatch(/^\uFEFF"ID".*"München"/s);
  await chooseFile({ name, content: [...content] });
  await expectText('1 row is already up to date.');
});

test("a refused export shows the server's reason and shares nothing", async () => {
  const { editor, services } = await openImport();
  services.network.setInterceptor((config, forwardRequest) =>
    forwardRequest(
      config.url.startsWith('/editor/exports')
        ? { ...config, params: { orgId: editor.profile.id } }
        : config,
    ),
  );

  await pressButton(/^Export branches/);

  await expectText(/^Nothing was exported\. We couldn't find that/);
  expect(services.sharing.sharedFiles).toEqual([]);
});

import fs from 'node:fs';

import { screen } from '@testing-library/react-native';

import {
  chooseOrganization,
  dropNextResponse,
  expectText,
  openCatalog,
  openRow,
  pressOption,
} from '../../../tests/support/editorArea';
import { pickValue, pressButton, typeText } from '../../../tests/support/renderApp';
import { createUniqueName, server } from '../../../tests/support/server';

describe('the organization form', () => {
  async function openOrganizationForm() {
    const name = createUniqueName('Larkfield');
    const organization = await server.createOrganization({ name, tiers: ['Silver', 'Gold'] });
    const member = await server.createMember();
    await server.addMembership(member, organization, { tier: 'Gold' });
    await server.createPrivilege(organization, { eligibleTiers: ['Gold'] });
    const { services } = await openCatalog();
    await openRow('Organizations', name);
    return { organization, member, services };
  }

  test('a chosen logo is uploaded, and members get it after the save', async () => {
    const { organization, member, services } = await openOrganizationForm();
    const content = fs.readFileSync(require.resolve('../../../assets/icon.png'));
    services.filePicker.queueFile({ name: 'logo.png', content });

    await pressButton('Choose logo');
    await expectText('Change logo');
    await pressButton('Save');

    await expectText(`“${organization.name}” saved`);
    const { logoUrl } = await member.client.get(`/organizations/${organization.id}`);
    expect(await member.client.get(logoUrl)).toMatch(/^.PNG/);
  });

  test.each([
    ['is not an image', 'plain text', /^This file isn't an image/],
    ['is over the size limit', 'x'.repeat(5_000_001), 'Choose an image of 5 MB or less.'],
  ])('a logo that %s is refused with the reason', async (_condition, content, expectedMessage) => {
    const { services } = await openOrganizationForm();
    services.filePicker.queueFile({ name: 'logo.png', content });

    await pressButton('Choose logo');

    await expectText(expectedMessage);
  });

  test("a logo over a proxy's upload limit asks for a smaller one", async () => {
    const { services } = await openOrganizationForm();
    services.network.failRequests('/editor/logos', 413, '<html>');
    services.filePicker.queueFile({ name: 'logo.png', content: 'x' });

    await pressButton('Choose logo');

    await expectText('Choose a smaller image.');
  });

  test('a renamed tier keeps its members', async () => {
    const { organization, member } = await openOrganizationForm();

    await typeText('Tier 2', 'Premier');
    await pressButton('Save');

    await expectText(`“${organization.name}” saved`);
    expect((await member.client.get('/memberships')).items).toMatchObject([{ tier: 'Premier' }]);
  });

  test('removing a tier that is in use is refused with the counts', async () => {
    await openOrganizationForm();

    await pressButton('Remove tier 2');
    await pressButton('Save');

    await expectText(/^“Gold” can't be removed: it is used by 1 member and 1 privilege\./);
  });
});

describe('a second save after the response to a create was lost', () => {
  async function publishWithoutResponse() {
    const organization = await server.createOrganization({ name: createUniqueName('Tern') });
    const { editor, services } = await openCatalog();
    await pressOption('Privileges');
    await pressButton('New privilege');
    await chooseOrganization(organization.name);
    await typeText('Title', 'Seat upgrade');
    await typeText('Offer link', 'https://tern.example/seat');
    dropNextResponse(services, '/editor/privileges');
    await pressButton('Publish');
    await expectText('Needs connection');
    const listRows = ({ id } = organization) => server.listRows('privileges', { orgId: id });
    return { editor, organization, listRows };
  }

  test('writes the later edits to the same row', async () => {
    const { listRows } = await publishWithoutResponse();
    await typeText('Title', 'Free seat upgrade');

    await pressButton('Publish');

    await expectText('“Free seat upgrade” published');
    expect(await listRows()).toMatchObject([
      { title: 'Free seat upgrade', verificationDate: expect.any(String) },
    ]);
  });

  test('as a draft reports that the row is published', async () => {
    await publishWithoutResponse();

    await pressButton('Save draft');

    await expectText('“Seat upgrade” published');
  });

  test("asks before it replaces another editor's change", async () => {
    const { editor, listRows } = await publishWithoutResponse();
    const [{ id }] = await listRows();
    await editor.client.patch(`/editor/privileges/${id}`, { version: 1, title: 'Their title' });

    await pressButton('Publish');

    await expectText('You both changed: Title');
    expect(await listRows()).toMatchObject([{ title: 'Their title' }]);
  });

  test('for another organization names the first, and then creates the row', async () => {
    const { organization, listRows } = await publishWithoutResponse();
    const otherOrganization = await server.createOrganization({ name: createUniqueName('Quay') });
    await chooseOrganization(otherOrganization.name);
    await pressButton('Publish');
    await expectText(new RegExp(`did go through, under ${organization.name}`));

    await pressButton('Publish');

    await expectText('“Seat upgrade” published');
    expect(await listRows(otherOrganization)).toHaveLength(1);
  });
});

describe('the campaign form', () => {
  async function openCampaignForm() {
    const title = createUniqueName('Spring');
    await server.createCampaign(await server.createOrganization(), { title });
    await openCatalog();
    await openRow('Campaigns', title);
  }

  test('an http link is refused inline', async () => {
    await openCampaignForm();

    await typeText('Campaign link', 'http://larkfield.example');
    await pressButton('Save');

    await expectText('The link must start with https://');
  });

  test('an end date before the start date is refused inline', async () => {
    await openCampaignForm();

    await pickValue('Ends', '2019-12-31');
    await pressButton('Save');

    await expectText("The end date can't be before the start date.");
  });
});

describe('the branch form', () => {
  async function openBranchForm() {
    const name = createUniqueName('Quayside');
    await server.createBranch(await server.createOrganization(), { name });
    await openCatalog();
    await openRow('Branches', name);
  }

  test.each([
    ['Latitude', '90.1', 'Enter a number from -90 to 90.'],
    ['Longitude', '-180.1', 'Enter a number from -180 to 180.'],
  ])('%s %s is refused inline', async (label, text, expectedMessage) => {
    await openBranchForm();

    await typeText(label, text);
    await pressButton('Save');

    await expectText(expectedMessage);
  });

  test('a pasted pair fills both coordinates', async () => {
    await openBranchForm();

    await typeText('Latitude', '-36.8485, 174.7633');

    expect(await screen.findByDisplayValue('174.7633')).toHaveAccessibleName('Longitude');
    expect(screen.getByLabelText('Latitude')).toHaveDisplayValue('-36.8485');
  });
});

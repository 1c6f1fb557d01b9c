import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import {
  expectText,
  openPrivilegeForm,
  openRow,
  pressOption,
} from '../../../tests/support/editorArea';
import { pickValue, pressButton, typeText } from '../../../tests/support/renderApp';
import { getDateFromToday, server } from '../../../tests/support/server';

describe('validation', () => {
  test.each([
    ['a title of 2 characters', 'Title', 'ab', 'Use at least 3 characters.'],
    ['a title of 81 characters', 'Title', 'a'.repeat(81), 'Use at most 80 characters.'],
    ['an http link', 'Offer link', 'http://larkfield.example', 'The link must start with https://'],
    [
      'a link with an invalid port',
      'Offer link',
      'https://larkfield.example:port',
      "This link doesn't have a valid web address.",
    ],
    ['a rule of 121 characters', 'Rule 1', 'a'.repeat(121), 'Use at most 120 characters.'],
    ['a fractional use limit', 'Uses per period', '1.5', 'Enter a whole number.'],
    ['a value without a currency', 'Value', '10', 'Enter a currency code, such as USD or EUR.'],
  ])('%s is refused inline', async (_condition, label, text, expectedMessage) => {
    const { fetchRow } = await openPrivilegeForm();

    await typeText(label, text);
    await pressButton('Save');

    await expectText(/^Not saved/);
    await expectText(expectedMessage);
    expect((await fetchRow()).version).toBe(1);
  });

  test('an end date before the start date is refused inline', async () => {
    await openPrivilegeForm({ validFrom: '2030-05-01' });

    await pickValue('Valid to', '2030-04-30');
    await pressButton('Save');

    await expectText("The end date can't be before the start date.");
  });

  test('a seventh rule cannot be added', async () => {
    await openPrivilegeForm({ ruleSummary: ['a', 'b', 'c', 'd', 'e'] });

    await pressButton('Add rule');
    await typeText('Rule 6', 'f');

    await expectText('Rules (6 of 6)');
    expect(screen.queryByText('Add rule')).not.toBeOnTheScreen();
  });

  test('a credit without a value is refused, and saves once it has one', async () => {
    const { fetchRow } = await openPrivilegeForm();
    fireEvent(screen.getByLabelText('Can be spent in parts'), 'valueChange', true);
    await pressButton('Save');
    await expectText('Enter the value that can be spent in parts.');

    await typeText('Value', '4,65');
    await typeText('Currency', 'eur');
    await pressButton('Save');

    await expectText(/” saved$/);
    expect(await fetchRow()).toMatchObject({ isCredit: true, valueAmount: 465, currency: 'EUR' });
  });

  test('an error in a collapsed field expands More options', async () => {
    await openPrivilegeForm({ renewPeriod: 'yearly', renewAnchor: 'birth_date' });
    expect(screen.queryByText('Periods count from')).not.toBeOnTheScreen();

    await pressOption('Quarterly');
    await pressButton('Save');

    await expectText('A birthday privilege has to renew yearly.');
  });
});

test('the preview follows the form before it is saved', async () => {
  await openPrivilegeForm();

  await pickValue('Valid to', getDateFromToday(4));

  await expectText('Last 5 days');
});

test('Quarterly is saved as three months', async () => {
  const { fetchRow } = await openPrivilegeForm();

  await pressOption('Quarterly');
  await expectText('Next periods');
  await pressButton('Save');

  await expectText(/” saved$/);
  expect(await fetchRow()).toMatchObject({ renewPeriod: 'monthly', renewInterval: 3 });
});

test('a save without a connection keeps the input', async () => {
  const { services } = await openPrivilegeForm();
  await typeText('Title', 'Typed offline');
  services.network.setConnected(false);

  await pressButton('Save');

  await expectText('Needs connection');
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Typed offline');
});

test('Back with unsaved input asks first', async () => {
  await openPrivilegeForm();
  await typeText('Title', 'Not saved yet');

  await pressButton('Back');

  await expectText('Discard changes?');
});

test('Duplicate saves a new draft with the same fields', async () => {
  const { editor, organization, privilege } = await openPrivilegeForm({ promoCode: 'LOUNGE' });

  await pressButton('Duplicate');
  await pressButton('Save draft');

  await expectText(/saved as a draft$/);
  const { items } = await editor.client.get(`/editor/privileges?orgId=${organization.id}`);
  expect(items).toMatchObject([
    { title: privilege.title, status: 'published' },
    { title: `${privilege.title} (copy)`, status: 'draft', promoCode: 'LOUNGE' },
  ]);
});

test('an archived privilege names its editor in the history, and can be restored', async () => {
  const { editor, privilege, fetchRow } = await openPrivilegeForm();
  await pressButton('Archive privilege');
  await pressButton('Archive');
  await screen.findByRole('button', { name: new RegExp(`^${privilege.title},.*Archived$`) });

  await openRow('Privileges', privilege.title);
  await expectText(`Archived by ${editor.profile.email}`);
  await pressButton('Restore');

  await waitFor(async () => expect((await fetchRow()).status).toBe('published'));
});

describe('a version conflict', () => {
  async function causeConflict(otherChanges) {
    const form = await openPrivilegeForm();
    const otherEditor = await server.createMember({ role: 'editor', displayName: 'Dana' });
    await typeText('Title', 'My title');
    await otherEditor.client.patch(`/editor/privileges/${form.privilege.id}`, {
      version: 1,
      ...otherChanges,
    });
    await pressButton('Save');
    await expectText('This privilege changed while you were editing');
    return form;
  }

  test('names the other editor, and saves on top of their change', async () => {
    const { fetchRow } = await causeConflict({ terms: 'Their terms' });
    expect(screen.getAllByText('Edited by Dana')).not.toHaveLength(0);

    await pressButton('Save my changes');

    await expectText('“My title” saved');
    expect(await fetchRow()).toMatchObject({ title: 'My title', terms: 'Their terms', version: 3 });
  });

  test('leaves the kept input guarded against Back', async () => {
    await causeConflict({ terms: 'Their terms' });
    await pressButton('Review the form first');

    await pressButton('Back');

    await expectText('Discard changes?');
  });

  test('on the same field warns, keeps the input and saves nothing', async () => {
    const { fetchRow } = await causeConflict({ title: 'Their title', terms: 'Their terms' });
    await expectText('You both changed: Title');

    await pressButton('Review the form first');

    expect(await screen.findByLabelText('Title')).toHaveDisplayValue('My title');
    expect(screen.getByLabelText('Full terms')).toHaveDisplayValue('Their terms');
    expect((await fetchRow()).title).toBe('Their title');
  });
});

import {
  buildUpdateRequest,
  compareCreatedRow,
  compareEdits,
  EDITOR_FORMS,
  selectRestoredStatus,
} from './editorForms';

const ORGANIZATION = { id: 'o1', version: 3, name: 'Larkfield', tiers: ['Silver', 'Gold'] };
const PRIVILEGE = {
  id: 'p1',
  version: 2,
  organization: ORGANIZATION,
  title: 'Lounge',
  terms: 'One guest.',
  validFrom: '2027-01-01',
  valueAmount: 1250,
  currency: 'USD',
};

function buildRequest(resource, row, edits) {
  return buildUpdateRequest(
    resource,
    { ...EDITOR_FORMS[resource].buildValues(row), ...edits },
    row,
  );
}

describe('buildUpdateRequest', () => {
  test('an edit sends only the changed fields, with the version', () => {
    expect(buildRequest('privileges', PRIVILEGE, { usesPerPeriod: '4' })).toEqual({
      id: 'p1',
      version: 2,
      usesPerPeriod: 4,
    });
  });

  test('an emptied value also removes the currency', () => {
    expect(buildRequest('privileges', PRIVILEGE, { valueAmount: '' })).toMatchObject({
      valueAmount: null,
      currency: null,
    });
  });

  test('a currency with more decimals rescales the amount', () => {
    expect(buildRequest('privileges', PRIVILEGE, { currency: 'kwd' })).toMatchObject({
      valueAmount: 12_500,
      currency: 'KWD',
    });
  });

  test('an edited tier is a rename, while an added or blanked one is not', () => {
    const tiers = [
      { savedText: 'Silver', text: ' ' },
      { savedText: 'Gold', text: 'Premier ' },
      { text: 'Student' },
    ];

    expect(buildRequest('organizations', ORGANIZATION, { tiers })).toMatchObject({
      tiers: ['Premier', 'Student'],
      tierRenames: [{ from: 'Gold', to: 'Premier' }],
    });
  });

  test('coordinates with more decimals than the form shows are not sent unless edited', () => {
    const branch = { id: 'b1', version: 1, name: 'Mill', lat: 45.123456789, lon: 9.987654321 };

    expect(buildRequest('branches', branch, { name: 'Quay' })).toEqual({
      id: 'b1',
      version: 1,
      name: 'Quay',
    });
  });
});

test('compareEdits reports only the fields that both editors changed to different values', () => {
  const edits = { title: 'Mine', terms: 'Same', promoCode: 'ONLY-MINE' };
  const values = { ...EDITOR_FORMS.privileges.buildValues(PRIVILEGE), ...edits };
  const latestRow = { ...PRIVILEGE, title: 'Theirs', terms: 'Same', category: 'travel' };

  expect(compareEdits('privileges', values, PRIVILEGE, latestRow)).toEqual({
    edits,
    conflictingNames: ['title'],
  });
});

describe('compareCreatedRow', () => {
  const values = EDITOR_FORMS.privileges.buildValues(PRIVILEGE);

  test('a field that was emptied after the create is an edit', () => {
    const { edits } = compareCreatedRow('privileges', { ...values, terms: '' }, PRIVILEGE, []);

    expect(edits).toEqual({ terms: '' });
  });

  test('the verification date that publishing set is kept', () => {
    const row = { ...PRIVILEGE, verificationDate: '2027-01-11' };

    expect(compareCreatedRow('privileges', values, row, []).edits).toEqual({});
  });

  test('only a field that another editor changed is a conflict', () => {
    const row = { ...PRIVILEGE, title: 'Earlier title', terms: 'Their terms' };

    const result = compareCreatedRow('privileges', values, row, [{ fieldNames: ['terms'] }]);

    expect(result.conflictingNames).toEqual(['terms']);
  });
});

test.each([
  ['privileges', { publishedAt: '2027-01-01T00:00:00Z' }, 'published'],
  ['privileges', { publishedAt: null }, 'draft'],
  ['campaigns', {}, 'draft'],
  ['branches', {}, 'published'],
])('an archived row of %s with %j is restored as %s', (resource, row, expected) => {
  expect(selectRestoredStatus(resource, row)).toBe(expected);
});

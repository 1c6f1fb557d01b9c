import {
  buildExportFileName,
  isFileTooLarge,
  listMissingFields,
  listUnusedColumns,
  MAX_FILE_MEGABYTES,
  setFieldColumns,
} from './imports';
import openApi from '../../server/openapi.json';

const NAME_FIELD = { name: 'name', required: true };
const LATITUDE_FIELD = { name: 'lat', required: true };
const TABLE = {
  columns: ['Store', 'North', 'Phone'],
  fields: [{ name: 'id', required: false }, NAME_FIELD, LATITUDE_FIELD],
  columnMapping: { name: ['Store'] },
};

test('the file size limit is the one that the server documents', () => {
  const { description } = openApi.components.schemas.ImportFileInput.properties.file;

  expect(description).toContain(`up to ${MAX_FILE_MEGABYTES} MB`);
});

test.each([
  [20 * 1024 * 1024, false],
  [20 * 1024 * 1024 + 1, true],
])('isFileTooLarge of %i bytes is %s', (size, expected) => {
  expect(isFileTooLarge({ size })).toBe(expected);
});

test('only a required field without a column is missing', () => {
  expect(listMissingFields(TABLE)).toEqual([LATITUDE_FIELD]);
});

test('a required field whose columns were cleared is missing', () => {
  expect(listMissingFields(setFieldColumns(TABLE, NAME_FIELD, []))).toContain(NAME_FIELD);
});

test('mapping one field keeps the columns of the other fields', () => {
  expect(listUnusedColumns(setFieldColumns(TABLE, LATITUDE_FIELD, ['North']))).toEqual(['Phone']);
});

test.each([
  ['Ember Coffee', 'ember-coffee-'],
  ['Décathlon München', 'décathlon-münchen-'],
  ['東京銀行', '東京銀行-'],
  ['../A/B\\C: "50%" #1?\n', 'a-b-c-50-1-'],
  ['***', ''],
  [`${'a'.repeat(39)} bank`, `${'a'.repeat(39)}-`],
  ['𠮷'.repeat(80), `${'𠮷'.repeat(40)}-`],
])('the export file name of %j starts with %j', (organizationName, expectedPrefix) => {
  expect(buildExportFileName(organizationName, 'branches', '2027-01-11')).toBe(
    `${expectedPrefix}branches-2027-01-11.csv`,
  );
});

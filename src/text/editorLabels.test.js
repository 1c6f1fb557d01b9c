import { describeRowOption, describeSaveResult } from './editorLabels';

test.each([
  ['draft', 'draft', 'saved as a draft'],
  ['draft', 'published', 'published'],
  ['published', 'published', 'saved'],
  ['published', 'archived', 'archived'],
  ['archived', 'archived', 'saved'],
  ['archived', 'draft', 'restored as a draft'],
  ['archived', 'published', 'restored'],
])('a save from %s to %s is reported as “%s”', (previousStatus, status, expected) => {
  expect(describeSaveResult(previousStatus, { title: 'Lounge', status })).toBe(
    `“Lounge” ${expected}`,
  );
});

test.each([
  [{ status: 'published' }, null],
  [{ status: 'published', channels: ['online', 'in_store'] }, null],
  [{ status: 'draft', channels: ['online'] }, 'Draft · Online only'],
])('a picker describes the row %j as %j', (row, expected) => {
  expect(describeRowOption(row)).toBe(expected);
});

import { isPageBroken } from './pageStatus';

test.each([null, 404, 410, 500, 503])('a page with status %s is broken', (status) => {
  expect(isPageBroken(status)).toBe(true);
});

test.each([200, 401, 403, 405, 429])('a page with status %s is not broken', (status) => {
  expect(isPageBroken(status)).toBe(false);
});

import { isPrivilegeId, parsePrivilegeLink } from './deepLinks';

const ID = '0b6f6c1e-52a4-4c0e-9d57-3f1c2a7be901';

test.each([
  `perkbell://benefits/${ID}`,
  `perkbell://benefits/${ID}/`,
  `perkbell://benefits/${ID}?source=chat`,
  `Perkbell://Benefits/${ID.toUpperCase()}`,
])('%s names the privilege', (url) => {
  expect(parsePrivilegeLink(url)).toBe(ID);
});

test.each(['perkbell://', 'perkbell://settings', `https://example.com/benefits/${ID}`])(
  '%s is not a privilege link',
  (url) => {
    expect(parsePrivilegeLink(url)).toBeNull();
  },
);

test.each(['', '..', ID.slice(0, -1), `${ID}%2freports`])('"%s" is not a privilege ID', (text) => {
  expect(isPrivilegeId(text)).toBe(false);
});

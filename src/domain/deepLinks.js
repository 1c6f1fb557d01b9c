const PRIVILEGE_LINK_PREFIX = 'perkbell://benefits/';
const UUID_PATTERN = /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/;

export function buildPrivilegeLink(privilegeId) {
  return PRIVILEGE_LINK_PREFIX + privilegeId;
}

/** Returns the ID in a privilege link, which may be malformed, or null for any other URL. */
export function parsePrivilegeLink(url) {
  const lowercaseUrl = url.toLowerCase();
  if (!lowercaseUrl.startsWith(PRIVILEGE_LINK_PREFIX)) return null;
  return lowercaseUrl.slice(PRIVILEGE_LINK_PREFIX.length).split(/[/?#]/)[0];
}

export function isPrivilegeId(text) {
  return UUID_PATTERN.test(text);
}

/**
 * Shows a queued birthday or membership start date on top of the server's. Such a change has the
 * `resource` "profile" or "memberships", and its `body` holds the one date.
 */

function listBodies(changes, isMatch) {
  return changes.filter(isMatch).map(({ body }) => body);
}

export function applyProfileChanges(profile, changes) {
  const bodies = listBodies(changes, ({ resource }) => resource === 'profile');
  return bodies.length > 0 ? Object.assign({}, profile, ...bodies) : profile;
}

export function applyMembershipChanges(memberships, changes) {
  return memberships.map((membership) => {
    const bodies = listBodies(changes, ({ membershipId }) => membershipId === membership.id);
    return bodies.length > 0 ? Object.assign({}, membership, ...bodies) : membership;
  });
}

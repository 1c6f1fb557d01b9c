/** @typedef {import('./schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['MembershipListOutput']>} */
export const fetchMemberships = (client) => client.get('/memberships');

/**
 * @param {Schemas['MembershipInput']} body
 * @returns {Promise<Schemas['MembershipOutput']>}
 */
export const createMembership = (client, body) => client.post('/memberships', body);

/**
 * @param {Schemas['MembershipUpdateInput']} body
 * @returns {Promise<Schemas['MembershipOutput']>}
 */
export const updateMembership = (client, id, body) => client.patch(`/memberships/${id}`, body);

export const deleteMembership = (client, id) => client.delete(`/memberships/${id}`);

/** @typedef {import('./schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['PrivilegePageOutput']>} */
export const fetchUnaddedPrivileges = (client, params) => client.get('/privileges', { params });

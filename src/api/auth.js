/** @typedef {import('./schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['SessionOutput']>} */
export const registerMember = (client, body) => client.post('/auth/register', body);

/** @returns {Promise<Schemas['SessionOutput']>} */
export const signInWithPassword = (client, body) => client.post('/auth/login', body);

export const revokeSession = (client) => client.post('/auth/logout');

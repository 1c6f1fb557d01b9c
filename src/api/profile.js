/** @typedef {import('./schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['ProfileOutput']>} */
export const fetchProfile = (client) => client.get('/me');

/**
 * @param {Schemas['ProfileUpdateInput']} body
 * @returns {Promise<Schemas['ProfileOutput']>}
 */
export const updateProfile = (client, body) => client.patch('/me', body);

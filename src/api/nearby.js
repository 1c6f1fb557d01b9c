/** @typedef {import('./schema').components['schemas']} Schemas */

/**
 * @param {Schemas['NearbyInput']} body
 * @returns {Promise<Schemas['NearbyOutput']>}
 */
export const fetchNearbyBranches = (client, body) => client.post('/nearby', body);

/** @returns {Promise<Schemas['CityListOutput']>} */
export const fetchCities = (client, q) => client.get('/cities', { params: { q } });

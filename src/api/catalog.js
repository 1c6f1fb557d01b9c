/** @typedef {import('./schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['CatalogOutput']>} */
export const fetchCatalog = (client, since) => client.get('/catalog', { params: { since } });

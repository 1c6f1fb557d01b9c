/** @typedef {import('./schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['CatalogOutput']>} */
export const fetchCatalog = (client, since) => client.get('/catalog', { params: { since } });

/** @returns {Promise<Schemas['BranchPageOutput']>} */
export const fetchBranches = (client, orgId, params) =>
  client.get(`/organizations/${orgId}/branches`, { params });

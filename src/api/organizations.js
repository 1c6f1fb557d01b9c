/** @typedef {import('./schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['BranchPageOutput']>} */
export const fetchBranches = (client, orgId, params) =>
  client.get(`/organizations/${orgId}/branches`, { params });

/** @returns {Promise<Schemas['OrganizationPageOutput']>} */
export const searchOrganizations = (client, params) => client.get('/organizations', { params });

/** @returns {Promise<Schemas['OrganizationCatalogOutput']>} */
export const fetchOrganization = (client, orgId) => client.get(`/organizations/${orgId}`);

/**
 * @param {Schemas['SuggestionInput']} body
 * @returns {Promise<Schemas['FeedbackOutput']>}
 */
export const createSuggestion = (client, body) => client.post('/organization-suggestions', body);

/** @typedef {import('./schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['StateListOutput']>} */
export const fetchStates = (client) => client.get('/states');

/**
 * @param {Schemas['StateInput']} body
 * @returns {Promise<Schemas['StateOutput']>}
 */
export const updateState = (client, privilegeId, body) =>
  client.put(`/states/${privilegeId}`, body);

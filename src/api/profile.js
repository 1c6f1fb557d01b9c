/** @typedef {import('./schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['ProfileOutput']>} */
export const fetchProfile = (client) => client.get('/me');

/**
 * @param {Schemas['ProfileUpdateInput']} body
 * @returns {Promise<Schemas['ProfileOutput']>}
 */
export const updateProfile = (client, body) => client.patch('/me', body);

/** @param {Schemas['PasswordChangeInput']} body */
export const changePassword = (client, body) => client.post('/me/password', body);

/** @returns {Promise<Schemas['CodeRequestOutput']>} */
export const requestEmailConfirmation = (client) => client.post('/me/email-confirmation/request');

/**
 * @param {Schemas['EmailConfirmationInput']} body
 * @returns {Promise<Schemas['ProfileOutput']>}
 */
export const confirmEmail = (client, body) => client.post('/me/email-confirmation/confirm', body);

/** @returns {Promise<Schemas['ExportOutput']>} */
export const fetchDataExport = (client) => client.get('/me/export');

/** @returns {Promise<Schemas['DeletionRequestOutput']>} */
export const requestDeletion = (client) => client.post('/me/deletion');

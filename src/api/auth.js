/** @typedef {import('./schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['AuthMethodsOutput']>} */
export const fetchAuthMethods = (client) => client.get('/auth/methods');

/** @returns {Promise<Schemas['SessionOutput']>} */
export const registerMember = (client, body) => client.post('/auth/register', body);

/** @returns {Promise<Schemas['SessionOutput']>} */
export const signInWithPassword = (client, body) => client.post('/auth/login', body);

/** @returns {Promise<Schemas['PhoneCodeRequestOutput']>} */
export const requestPhoneCode = (client, body) => client.post('/auth/code/request', body);

/** @returns {Promise<Schemas['SessionOutput']>} */
export const signInWithPhoneCode = (client, body) => client.post('/auth/code/verify', body);

/** @returns {Promise<Schemas['CodeRequestOutput']>} */
export const requestPasswordReset = (client, body) =>
  client.post('/auth/password-reset/request', body);

/** @returns {Promise<Schemas['SessionOutput']>} */
export const confirmPasswordReset = (client, body) =>
  client.post('/auth/password-reset/confirm', body);

export const revokeSession = (client) => client.post('/auth/logout');

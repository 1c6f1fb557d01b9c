/** @typedef {import('./schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['PrivilegeDetailOutput']>} */
export const fetchPrivilege = (client, id) => client.get(`/privileges/${id}`);

/** @returns {Promise<Schemas['PrivilegePageOutput']>} */
export const fetchUnaddedPrivileges = (client, params) => client.get('/privileges', { params });

/** @param {Schemas['ReportInput']} body */
export const createReport = (client, id, body) => client.post(`/privileges/${id}/reports`, body);

/** `resource` is "organizations", "campaigns", "privileges" or "branches". */

/** @typedef {import('./schema').components['schemas']} Schemas */

const UPLOAD_TIMEOUT_MILLISECONDS = 60_000;

/** @param {{q?: string, orgId?: string, status?: string, cursor?: string}} params */
export const fetchEditorRows = (client, resource, params) =>
  client.get(`/editor/${resource}`, { params });

export const fetchEditorRow = (client, resource, id) => client.get(`/editor/${resource}/${id}`);

export const createEditorRow = (client, resource, body) => client.post(`/editor/${resource}`, body);

/** @param body The changed fields, and the `version` of the row that the editor read. */
export const updateEditorRow = (client, resource, id, body) =>
  client.patch(`/editor/${resource}/${id}`, body);

/** @returns {Promise<Schemas['ChangePageOutput']>} */
export const fetchRowChanges = (client, params) => client.get('/editor/changes', { params });

/** @returns {Promise<Schemas['ReviewPageOutput']>} */
export const fetchReviewItems = (client, params) => client.get('/editor/review', { params });

/**
 * @param file The result of `filePicker.pickImage`.
 * @returns {Promise<Schemas['LogoOutput']>}
 */
export function uploadLogo(client, file) {
  const body = new FormData();
  body.append('file', file.formPart);
  return client.postForm('/editor/logos', body, { timeout: UPLOAD_TIMEOUT_MILLISECONDS });
}

/** `resource` is "organizations", "campaigns", "privileges" or "branches". */
import { postFile } from './files';

/** @typedef {import('./schema').components['schemas']} Schemas */

const LOGO_TIMEOUT_MILLISECONDS = 60_000;

/** @param {{q?: string, orgId?: string, status?: string, cursor?: string}} params */
export const fetchEditorRows = (client, resource, params) =>
  client.get(`/editor/${resource}`, { params });

export const fetchEditorRow = (client, resource, id) => client.get(`/editor/${resource}/${id}`);

/** Rejects with the code `duplicate_id` if a row with `body.id` exists. */
export const createEditorRow = (client, resource, body) => client.post(`/editor/${resource}`, body);

/** @param body The changed fields, and the `version` of the row that the editor read. */
export const updateEditorRow = (client, resource, id, body) =>
  client.patch(`/editor/${resource}/${id}`, body);

/** @returns {Promise<Schemas['ChangePageOutput']>} */
export const fetchRowChanges = (client, params) => client.get('/editor/changes', { params });

/**
 * @param file The result of `filePicker.pickImage`.
 * @returns {Promise<Schemas['LogoOutput']>}
 */
export const uploadLogo = (client, file) =>
  postFile(client, '/editor/logos', file, { timeout: LOGO_TIMEOUT_MILLISECONDS });

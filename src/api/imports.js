/** `resource` is "branches" or "privileges", and `file` comes from `filePicker.pickSpreadsheet`. */
import { FILE_TIMEOUT_MILLISECONDS, postFile } from './files';

/** @typedef {import('./schema').components['schemas']} Schemas */

/**
 * @param {{orgId: string, dryRun: boolean, columnMapping?: object, dateOrder?: string}} fields
 * @returns {Promise<Schemas['ImportOutput']>}
 */
export const importFile = (client, resource, file, { columnMapping, ...fields }) =>
  postFile(client, `/editor/imports/${resource}`, file, {
    fields: { ...fields, columnMapping: JSON.stringify(columnMapping) },
  });

/** @returns {Promise<Schemas['ImportColumnsOutput']>} */
export const detectColumns = (client, resource, file) =>
  postFile(client, `/editor/imports/${resource}/columns`, file);

/** The client recognizes an API error or a captive portal's page only as text. */
function decodeUnlessCsv(data, headers) {
  return /^text\/csv/.test(headers['content-type']) ? data : new TextDecoder().decode(data);
}

/** Resolves with the CSV file as bytes, because decoding it would drop the byte order mark. */
export async function fetchExportFile(client, resource, orgId) {
  const content = await client.get(`/editor/exports/${resource}`, {
    params: { orgId },
    responseType: 'arraybuffer',
    transformResponse: decodeUnlessCsv,
    timeout: FILE_TIMEOUT_MILLISECONDS,
  });
  return new Uint8Array(content);
}

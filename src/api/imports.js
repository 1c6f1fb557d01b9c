/** `resource` is "branches" or "privileges", and `file` comes from `filePicker.pickSpreadsheet`. */

/** @typedef {import('./schema').components['schemas']} Schemas */

/** Covers the transfer of the largest file on a mobile connection, and its processing. */
const FILE_TIMEOUT_MILLISECONDS = 300_000;

function postFile(client, url, file, fields = {}) {
  const body = new FormData();
  for (const [name, value] of Object.entries(fields)) {
    if (value !== undefined) body.append(name, String(value));
  }
  body.append('file', file.formPart);
  return client.postForm(url, body, { timeout: FILE_TIMEOUT_MILLISECONDS });
}

/**
 * @param {{orgId: string, dryRun: boolean, columnMapping?: object, dateOrder?: string}} fields
 * @returns {Promise<Schemas['ImportOutput']>}
 */
export const importFile = (client, resource, file, { columnMapping, ...fields }) =>
  postFile(client, `/editor/imports/${resource}`, file, {
    ...fields,
    columnMapping: JSON.stringify(columnMapping),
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

/** Covers the transfer of the largest file on a mobile connection, and its processing. */
export const FILE_TIMEOUT_MILLISECONDS = 300_000;

/** Sends `file`, which comes from `filePicker`, and the defined `fields` as a multipart form. */
export function postFile(
  client,
  url,
  file,
  { fields = {}, timeout = FILE_TIMEOUT_MILLISECONDS } = {},
) {
  const body = new FormData();
  for (const [name, value] of Object.entries(fields)) {
    if (value !== undefined) body.append(name, String(value));
  }
  body.append('file', file.formPart);
  return client.postForm(url, body, { timeout });
}

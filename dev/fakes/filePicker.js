/**
 * Each pick takes the next queued file, and is cancelled if there is none. A file is
 * `{name, content}`, where `content` is a string or an array of bytes.
 */
export function createFakeFilePicker({ files = [] } = {}) {
  const queuedFiles = [...files];

  async function pickFile() {
    if (queuedFiles.length === 0) return null;
    const { name, content } = queuedFiles.shift();
    const file = new File([typeof content === 'string' ? content : Uint8Array.from(content)], name);
    return { name, size: file.size, formPart: file };
  }

  return {
    pickImage: pickFile,
    pickSpreadsheet: pickFile,

    queueFile: (file) => void queuedFiles.push(file),
  };
}

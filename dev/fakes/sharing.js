export function createFakeSharing() {
  const copiedTexts = [];
  const sharedTexts = [];
  const sharedFiles = [];
  return {
    copiedTexts,
    sharedTexts,
    sharedFiles,
    copyText: async (text) => void copiedTexts.push(text),
    shareText: async (text) => void sharedTexts.push(text),
    shareFile: async (file) => void sharedFiles.push(file),
    removeSharedFiles: () => void sharedFiles.splice(0),
  };
}

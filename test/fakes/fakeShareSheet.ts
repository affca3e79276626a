export function createFakeShareSheet() {
  const sharedFiles: { uri: string; mimeType: string }[] = [];
  const sharedTexts: string[] = [];
  return {
    sharedFiles,
    sharedTexts,
    async shareFile(uri: string, mimeType: string) {
      sharedFiles.push({ uri, mimeType });
    },
    async shareText(text: string) {
      sharedTexts.push(text);
    },
  };
}

const fileNamesByUri = new Map();

/** Stands in for src/services/files.js. Sharing downloads the file. */
export const browserFiles = {
  async writeOutboxFile({ fileName, bytes }) {
    const uri = URL.createObjectURL(new Blob([bytes], { type: 'application/octet-stream' }));
    fileNamesByUri.set(uri, fileName);
    return uri;
  },

  async shareFile({ uri }) {
    Object.assign(document.createElement('a'), { href: uri, download: fileNamesByUri.get(uri) }).click();
  },

  async shareText(message) {
    const uri = await browserFiles.writeOutboxFile({
      fileName: 'message.txt',
      bytes: new TextEncoder().encode(message),
    });
    await browserFiles.shareFile({ uri });
  },

  async clearOutbox() {
    fileNamesByUri.forEach((_fileName, uri) => URL.revokeObjectURL(uri));
    fileNamesByUri.clear();
  },

  async pickFile() {
    const input = Object.assign(document.createElement('input'), { type: 'file' });
    await new Promise((resolve) => {
      Object.assign(input, { onchange: resolve, oncancel: resolve }).click();
    });
    const [file] = input.files;
    if (!file) return null;
    return { name: file.name, size: file.size, readBytes: async () => new Uint8Array(await file.arrayBuffer()) };
  },
};

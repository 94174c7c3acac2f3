/** Builds an in-memory `file` for the app driver's `chooseFile`. */
function buildFilePayload(name, bytes) {
  return { name, mimeType: 'application/octet-stream', buffer: Buffer.from(bytes) };
}

module.exports = { buildFilePayload };

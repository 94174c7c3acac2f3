const { once } = require('node:events');
const { existsSync } = require('node:fs');
const { createServer } = require('node:http');
const path = require('node:path');

const handleRequest = require('serve-handler');

const PREVIEW_DIRECTORY = path.join(__dirname, '../../dist/preview');

/** Serves dist/preview on a free loopback port. Resolves with `{ url, close }`. */
async function startPreviewServer() {
  if (!existsSync(PREVIEW_DIRECTORY)) throw new Error('dist/preview is missing. Run `npm run build:preview` first.');
  const server = createServer((request, response) => handleRequest(request, response, { public: PREVIEW_DIRECTORY }));
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return {
    url: `http://127.0.0.1:${server.address().port}`,
    close: () => server.close().closeAllConnections(),
  };
}

module.exports = { startPreviewServer };

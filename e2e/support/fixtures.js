const { test: baseTest, expect } = require('@playwright/test');

const { collectPageProblems, createAppDriver } = require('./appDriver');
const { startPreviewServer } = require('./previewServer');

/** Adds the `app` fixture. A test that uses it fails on a console warning, an uncaught error or an outside request. */
const test = baseTest.extend({
  // Playwright reads a fixture's dependencies from its first parameter, which must be a destructuring pattern.
  // eslint-disable-next-line no-empty-pattern
  baseURL: async ({}, provide) => {
    const server = await startPreviewServer();
    await provide(server.url);
    server.close();
  },

  app: async ({ page, baseURL }, provide) => {
    const problems = collectPageProblems(page, baseURL);
    await provide(createAppDriver(page));
    expect(problems).toEqual([]);
  },
});

module.exports = { expect, test };

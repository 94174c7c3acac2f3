const PRESSABLE_ROLES = ['button', 'radio', 'checkbox', 'switch', 'link'];
const SCENARIO_BOOTH_NAME = /^(Moonlight Cats|달빛 고양이|First Booth|Big Table|Wonderful Midnight|한밤의 수채화)/;

function escapeRegExp(text) {
  return text.replace(/[\\^$.*+?()[\]{}|/]/g, '\\$&');
}

/** Drives the preview in a Playwright `page` by accessible names, as a user would. */
function createAppDriver(page) {
  /** Locates the first visible control whose name starts with the whole words `name`. `name` may be a RegExp. */
  function getButton(name) {
    const pattern = typeof name === 'string' ? new RegExp(`^${escapeRegExp(name)}($|,? )`) : name;
    const locators = PRESSABLE_ROLES.map((role) => page.getByRole(role, { name: pattern }));
    return locators.reduce((union, locator) => union.or(locator)).first();
  }

  function getTab(name) {
    return page.getByRole('tab', { name });
  }

  return {
    page,
    getButton,
    /** `query` holds the URL options of dev/browser/urlOptions.js. */
    async launch(query = {}) {
      await page.goto(`/?${new URLSearchParams(query)}`);
      await page.getByRole('button').first().waitFor({ timeout: 120_000 });
    },
    pressButton: (name) => getButton(name).click(),
    async pressButtons(names) {
      for (const name of names) await getButton(name).click();
    },
    /** Presses the button `name` and answers the file chooser that it opens with `file`. */
    async chooseFile(name, file) {
      const [fileChooser] = await Promise.all([page.waitForEvent('filechooser'), getButton(name).click()]);
      await fileChooser.setFiles(file);
    },
    openBooth: () => getButton(SCENARIO_BOOTH_NAME).click(),
    getTab,
    openTab: (name) => getTab(name).click(),
    fillField: (label, text) => page.getByRole('textbox', { name: label, exact: true }).fill(text),
    getText: (text) => page.getByText(text, { exact: true }).filter({ visible: true }).first(),
  };
}

/** Collects console warnings, uncaught errors and requests that leave the preview server into the returned array. */
function collectPageProblems(page, serverUrl) {
  const problems = [];
  page.on('pageerror', (error) => problems.push(`Uncaught: ${error.message}`));
  page.on('console', (message) => {
    // SwiftShader reports its own performance through the page's console.
    const isDriverMessage = message.text().includes('GL Driver Message');
    if (['warning', 'error'].includes(message.type()) && !isDriverMessage) problems.push(`Console: ${message.text()}`);
  });
  page.on('request', (request) => {
    const url = request.url();
    if (url.startsWith('http') && !url.startsWith(serverUrl)) problems.push(`Outside request: ${url}`);
  });
  return problems;
}

module.exports = { collectPageProblems, createAppDriver };

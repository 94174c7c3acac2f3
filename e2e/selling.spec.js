const { expect, test } = require('./support/fixtures');

async function reloadIntoBooth(app) {
  await app.page.reload();
  await app.openBooth();
}

// At most two background saves are pending, one after the other. Each tab's first query queues behind one of them.
async function waitForCartSaves(app) {
  await app.openTab('Records');
  await app.getButton(/Bank transfer/).waitFor();
  await app.openTab('Setup');
  await app.getButton('Peach sticker').waitFor();
}

async function clickAtPointer(page) {
  await page.mouse.down();
  await page.mouse.up();
}

test.beforeEach(async ({ app }) => {
  await app.launch({ scenario: 'demo' });
  await app.openBooth();
  await app.pressButtons(['Cat sticker', 'Cat sticker', 'Acrylic stand']);
});

test('a sale persists across a reload', async ({ app }) => {
  await app.pressButtons(['Checkout', '50,000', 'Confirm']);
  await expect(app.getText('Sale saved')).toBeVisible();

  await reloadIntoBooth(app);

  await expect(app.getButton('Cat sticker')).toHaveAccessibleName('Cat sticker, ₩3,000, 44 left');
});

test('a cart persists across a reload', async ({ app }) => {
  await waitForCartSaves(app);

  await reloadIntoBooth(app);

  await expect(app.getButton('2 items')).toHaveAccessibleName('2 items · 3 pcs, ₩18,000, Cart');
});

test('a double tap on Confirm saves one sale and stays on POS', async ({ app, page }) => {
  await app.pressButton('Checkout');

  await app.getButton('Confirm').dblclick();

  await expect(app.getButton('Cat sticker')).toHaveAccessibleName('Cat sticker, ₩3,000, 44 left');
  await expect(page.getByRole('tab', { name: 'POS', selected: true })).toBeVisible();
});

test.describe('with reduced motion, where sheets appear without sliding', () => {
  test.use({ contextOptions: { reducedMotion: 'reduce' } });

  test("a double tap on the cart list's Checkout does not confirm the sale", async ({ app, page }) => {
    await app.pressButton('2 items');
    await app.getButton('Checkout').hover();
    await page.clock.pauseAt(Date.now() + 60_000);

    await clickAtPointer(page);
    await page.clock.runFor(250);
    await clickAtPointer(page);
    await page.clock.resume();

    await app.pressButton('50,000');
    await expect(app.getText('₩32,000')).toBeVisible();
  });
});

test('the whole checkout fits a 320 × 568 screen', async ({ app, page }) => {
  await page.setViewportSize({ width: 320, height: 568 });

  await app.pressButton('Checkout');

  for (const name of ['Discount', 'Cash', '000', 'Confirm']) {
    await expect(app.getButton(name)).toBeInViewport({ ratio: 1 });
  }
});

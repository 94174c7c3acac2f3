const { readFile } = require('node:fs/promises');

const { readWorkbook } = require('../test/support/readWorkbook');
const { expect, test } = require('./support/fixtures');

async function openBoothTab(app, tabName, query) {
  await app.launch({ scenario: 'demo', ...query });
  await app.openBooth();
  await app.openTab(tabName);
}

function getGraph(app) {
  return app.page.getByRole('img', { name: /^Cumulative revenue graph/ });
}

/** Counts the colored pixels in a screenshot of `locator` without its text. Grid lines and tracks are gray. */
async function countColoredPixels(locator) {
  const pngBytes = [...(await locator.screenshot({ style: '* { color: transparent !important; }' }))];
  return locator.page().evaluate(async (bytes) => {
    const bitmap = await createImageBitmap(new Blob([new Uint8Array(bytes)]));
    const context = new OffscreenCanvas(bitmap.width, bitmap.height).getContext('2d');
    context.drawImage(bitmap, 0, 0);
    const { data } = context.getImageData(0, 0, bitmap.width, bitmap.height);
    let pixelCount = 0;
    for (let offset = 0; offset < data.length; offset += 4) {
      const channels = data.subarray(offset, offset + 3);
      if (Math.max(...channels) - Math.min(...channels) > 35) pixelCount += 1;
    }
    return pixelCount;
  }, pngBytes);
}

/** Puts a finger on the middle of the graph and moves it by `deltaX` and `deltaY`. Resolves with `liftFinger()`. */
async function dragFromGraphCenter(app, { deltaX = 0, deltaY = 0 }) {
  const { x, y, width, height } = await getGraph(app).boundingBox();
  const session = await app.page.context().newCDPSession(app.page);
  const stepCount = 10;
  for (let step = 0; step <= stepCount; step += 1) {
    const fraction = step / stepCount;
    await session.send('Input.dispatchTouchEvent', {
      type: step === 0 ? 'touchStart' : 'touchMove',
      touchPoints: [{ x: x + width / 2 + deltaX * fraction, y: y + height / 2 + deltaY * fraction }],
    });
  }
  return () => session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

test('Skia draws the revenue line, also after a visit to another tab', async ({ app }) => {
  await openBoothTab(app, 'Stats');
  await expect.poll(() => countColoredPixels(getGraph(app))).toBeGreaterThan(500);

  await app.openTab('Records');
  await app.getButton('Export').waitFor();
  await app.openTab('Stats');

  await expect.poll(() => countColoredPixels(getGraph(app))).toBeGreaterThan(500);
});

test('Skia draws bars in proportion to revenue', async ({ app }) => {
  await openBoothTab(app, 'Stats');
  // Checkboxes replace the thumbnails, which leaves the bar as the only color in a row.
  await app.pressButton('Sum selected');

  const longestBarArea = await countColoredPixels(app.getButton('Acrylic stand, 52 sold, ₩624,000'));
  const shorterBarArea = await countColoredPixels(app.getButton('Cloud tote, 13 sold, ₩195,000'));

  expect(shorterBarArea / longestBarArea).toBeCloseTo(0.31, 1);
});

test('Skia draws the bars at the end of 1,000 items with few canvases mounted', async ({ app }) => {
  await openBoothTab(app, 'Stats', { scenario: 'large' });
  await app.pressButton('Sum selected');
  await app.page.getByRole('checkbox').first().hover();

  await app.page.mouse.wheel(0, 100_000);

  const lowRevenueRow = app.page.getByLabel(/ sold, ₩[12]?\d,\d{3}$/).last();
  await expect.poll(() => countColoredPixels(lowRevenueRow)).toBeGreaterThan(20);
  expect(await app.page.locator('canvas').count()).toBeLessThan(8);
});

test.describe('with a touch screen', () => {
  test.use({ hasTouch: true });

  test('a drag along the line reads out the time and amount until the finger lifts', async ({ app }) => {
    await openBoothTab(app, 'Stats');

    const liftFinger = await dragFromGraphCenter(app, { deltaX: -170 });

    const readout = app.page.getByText(/^Until /).locator('..');
    await expect(readout).toHaveText(/, 10:00 AM₩7,000$/);
    await liftFinger();
    await expect(app.getText('₩2,003,500')).toBeVisible();
  });

  test('a finger held on the line reads out its point', async ({ app }) => {
    await openBoothTab(app, 'Stats');

    await dragFromGraphCenter(app, {});

    await expect(app.page.getByText(/^Until /)).toBeVisible();
  });

  test('a vertical drag from the graph scrolls the page', async ({ app }) => {
    await openBoothTab(app, 'Stats');

    const liftFinger = await dragFromGraphCenter(app, { deltaY: -280 });
    await liftFinger();

    await expect(app.getText('₩2,003,500')).not.toBeInViewport();
    await expect(app.page.getByText(/^Until /)).toBeHidden();
  });
});

test('Export downloads a workbook with the revenue that Stats shows', async ({ app }) => {
  await openBoothTab(app, 'Records', { plan: 'paid' });

  const [download] = await Promise.all([app.page.waitForEvent('download'), app.pressButton('Export')]);

  expect(download.suggestedFilename()).toMatch(/^Moonlight Cats_\d{4}-\d\d-\d\d\.xlsx$/);
  const sheets = await readWorkbook(await readFile(await download.path()));
  expect(sheets['Item totals'].at(-1).slice(0, 3)).toEqual(['Total', 267, 2_003_500]);
});

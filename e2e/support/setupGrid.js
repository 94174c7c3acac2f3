// Sortable.Grid starts a drag after a 200 ms hold.
const DRAG_HOLD_MS = 700;
const DRAG_STEP_COUNT = 12;
// The empty cart bar is the only other control named by a text and an amount.
const TILE_NAME = /^(?!Tap an item)[^,]+, ₩[\d,]+/;

/** Locates the visible tiles of Setup or POS, in grid order. */
function getTiles(page) {
  return page.getByRole('button', { name: TILE_NAME });
}

function getTile(page, index) {
  return getTiles(page).nth(index);
}

function listTileNames(page) {
  return getTiles(page).evaluateAll((tiles) => tiles.map((tile) => tile.ariaLabel.split(',')[0]));
}

async function getCenter(locator) {
  const { x, y, width, height } = await locator.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

/** Holds `source` and moves it to `offset` from the center of `target`, leaving the mouse button down. */
async function startMouseDrag(page, source, target, offset = { x: 0, y: 0 }) {
  await source.hover();
  const end = await getCenter(target);
  await page.mouse.down();
  await page.waitForTimeout(DRAG_HOLD_MS);
  await page.mouse.move(end.x + offset.x, end.y + offset.y, { steps: DRAG_STEP_COUNT });
  await page.waitForTimeout(DRAG_HOLD_MS);
}

/** Holds `source` with one finger, moves it onto `target` and lifts the finger. */
async function dragByTouch(page, source, target) {
  await source.tap({ trial: true });
  const [start, end] = await Promise.all([getCenter(source), getCenter(target)]);
  const session = await page.context().newCDPSession(page);
  const sendTouch = (type, touchPoints) => session.send('Input.dispatchTouchEvent', { type, touchPoints });

  await sendTouch('touchStart', [start]);
  await page.waitForTimeout(DRAG_HOLD_MS);
  for (let step = 1; step <= DRAG_STEP_COUNT; step += 1) {
    const progress = step / DRAG_STEP_COUNT;
    await sendTouch('touchMove', [
      { x: start.x + (end.x - start.x) * progress, y: start.y + (end.y - start.y) * progress },
    ]);
  }
  await page.waitForTimeout(DRAG_HOLD_MS);
  await sendTouch('touchEnd', []);
}

module.exports = { dragByTouch, getTile, listTileNames, startMouseDrag };

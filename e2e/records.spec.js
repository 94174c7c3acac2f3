const { expect, test } = require('./support/fixtures');

const SALE_ROW_NAME = /[AP]M · .*₩[\d,]+$/;
// Past the end of the third page of sales.
const DEEP_SCROLL_OFFSET = 8_000;

function getScrollContainer(locator) {
  return locator.evaluateHandle((element) => {
    let ancestor = element;
    while (getComputedStyle(ancestor).overflowY !== 'auto') ancestor = ancestor.parentElement;
    return ancestor;
  });
}

// Scrolls at most one screen, because the list grows as its rows mount.
function scrollTowardOffset(element, targetOffset) {
  element.scrollTop = Math.min(targetOffset, element.scrollTop + element.clientHeight);
  return element.scrollTop;
}

function findNameOnScreen(rows) {
  const visibleRow = rows.find((row) => {
    const { top, bottom } = row.getBoundingClientRect();
    return top > innerHeight * 0.25 && bottom < innerHeight * 0.75;
  });
  return visibleRow?.ariaLabel;
}

test('a void deep in the list keeps the scroll position', async ({ app, page }) => {
  await app.launch({ scenario: 'usual' });
  await app.openBooth();
  await app.openTab('Records');
  const completedRows = page.getByRole('button', { name: SALE_ROW_NAME });
  const list = await getScrollContainer(completedRows.first());
  await expect
    .poll(() => list.evaluate(scrollTowardOffset, DEEP_SCROLL_OFFSET), { intervals: [100], timeout: 60_000 })
    .toBe(DEEP_SCROLL_OFFSET);
  await expect.poll(() => completedRows.evaluateAll(findNameOnScreen)).toBeDefined();
  const rowName = await completedRows.evaluateAll(findNameOnScreen);
  const { y: expectedY } = await app.getButton(rowName).boundingBox();

  await app.pressButton(rowName);
  await app.pressButton('Void');
  await app.pressButton('Void sale');

  expect((await app.getButton(`${rowName}, Voided`).boundingBox()).y).toBe(expectedY);
});

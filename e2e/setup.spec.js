const path = require('node:path');

const { expect, test } = require('./support/fixtures');
const { dragByTouch, getTile, listTileNames, startMouseDrag } = require('./support/setupGrid');

const PHOTO_PATH = path.join(__dirname, '../dev/sampleData/photos/cat-sticker.jpg');

async function openSetup(app, scenario) {
  await app.launch({ scenario });
  await app.openBooth();
  await app.openTab('Setup');
}

async function startNewItem(app, name, price) {
  await app.pressButton('Add item');
  await app.fillField('Name', name);
  await app.fillField('Price', price);
}

async function addStickerAndStand(app) {
  await openSetup(app, 'blank');
  await startNewItem(app, 'Sticker', '3000');
  await app.pressButton(/^Save$/);
  await startNewItem(app, 'Acrylic stand', '12000');
  await app.pressButton(/^Save$/);
  await expectTileNames(app, ['Sticker', 'Acrylic stand']);
}

async function reloadBooth(app) {
  await app.page.reload();
  await app.openBooth();
}

function expectTileNames(app, expectedNames) {
  return expect.poll(() => listTileNames(app.page)).toEqual(expectedNames);
}

async function dragByMouse(page, source, target) {
  await startMouseDrag(page, source, target);
  await page.mouse.up();
}

for (const { pointer, dragTile } of [
  { pointer: 'mouse', dragTile: dragByMouse },
  { pointer: 'touch', dragTile: dragByTouch },
]) {
  test.describe(`by ${pointer}`, () => {
    test.use({ hasTouch: pointer === 'touch' });

    test('acceptance check 2: a dragged item is first on POS, also after a reload', async ({ app, page }) => {
      await addStickerAndStand(app);

      await dragTile(page, app.getButton('Acrylic stand'), app.getButton('Sticker'));

      await app.openTab('POS');
      await expectTileNames(app, ['Acrylic stand', 'Sticker']);
      await reloadBooth(app);
      await expectTileNames(app, ['Acrylic stand', 'Sticker']);
    });
  });
}

test('drags again after a visit to another tab', async ({ app, page }) => {
  await addStickerAndStand(app);
  await dragByMouse(page, app.getButton('Acrylic stand'), app.getButton('Sticker'));
  await expectTileNames(app, ['Acrylic stand', 'Sticker']);
  await app.openTab('POS');
  await app.openTab('Setup');

  await dragByMouse(page, app.getButton('Sticker'), app.getButton('Acrylic stand'));

  await expectTileNames(app, ['Sticker', 'Acrylic stand']);
});

test('scrolls the grid while a tile is held at its bottom edge', async ({ app, page }) => {
  await openSetup(app, 'usual');
  await expect(app.getButton('Sticker 1')).toBeVisible();
  await expect(app.getButton('Sticker 36')).not.toBeInViewport();

  await startMouseDrag(page, app.getButton('Sticker 1'), app.getButton('1–36 of 100'));

  await expect(app.getButton('Sticker 36')).toBeInViewport();
});

test.describe('on a touch screen', () => {
  test.use({ hasTouch: true });

  test('opens the editor with a tap on a tile', async ({ app, page }) => {
    await openSetup(app, 'demo');

    await app.getButton('Cat sticker').tap();

    await expect(page.getByRole('textbox', { name: 'Name' })).toHaveValue('Cat sticker');
  });

  test('moves an item with two taps', async ({ app }) => {
    await addStickerAndStand(app);
    await app.pressButton(/or move by taps/);

    await app.getButton('Acrylic stand').tap();
    await app.getButton('Sticker').tap();

    await expectTileNames(app, ['Acrylic stand', 'Sticker']);
  });
});

test('opens the editor with Enter on a tile', async ({ app, page }) => {
  await openSetup(app, 'demo');

  await app.getButton('Cat sticker').press('Enter');

  await expect(page.getByRole('textbox', { name: 'Name' })).toHaveValue('Cat sticker');
});

test('moves an item with the keyboard', async ({ app }) => {
  await addStickerAndStand(app);
  await app.pressButton(/or move by taps/);

  await app.getButton('Acrylic stand').press('Enter');
  await app.getButton('Sticker').press('Space');

  await expectTileNames(app, ['Acrylic stand', 'Sticker']);
});

test('focuses the empty name after "Save and add another"', async ({ app, page }) => {
  await openSetup(app, 'blank');
  await startNewItem(app, 'Sticker', '3000');

  await app.pressButton('Save and add another');

  await expect(page.getByRole('textbox', { name: 'Name' })).toHaveValue('');
  await expect(page.getByRole('textbox', { name: 'Name' })).toBeFocused();
});

test('shows a picked photo on the POS tile after a reload', async ({ app, page }) => {
  await openSetup(app, 'blank');
  await startNewItem(app, 'Sticker', '3000');

  await app.pressButton('Add photo');
  await app.chooseFile('Choose from library', PHOTO_PATH);
  await app.pressButton(/^Save$/);
  await expectTileNames(app, ['Sticker']);
  await reloadBooth(app);

  await expect(getTile(page, 0).locator('img')).toHaveJSProperty('naturalWidth', 360);
});

test('reports a picked file that is not an image', async ({ app }) => {
  await openSetup(app, 'blank');
  await app.pressButton('Add item');

  await app.pressButton('Add photo');
  await app.chooseFile('Choose from library', {
    name: 'notes.jpg',
    mimeType: 'image/jpeg',
    buffer: Buffer.from('text'),
  });

  await expect(app.getText('Could not add the photo')).toBeVisible();
});

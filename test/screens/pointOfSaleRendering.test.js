import { FlatList } from 'react-native';

import * as productTile from '../../src/components/ProductTile';
import * as checkoutHook from '../../src/hooks/useCheckout';
import * as cartText from '../../src/utils/cartText';
import { advanceTime, pressButton } from '../support/interactions';
import { renderBoothHub } from '../support/renderApp';
import { pressButtons } from '../support/selling';

const LIST_BATCH_TIMEOUT_MS = 100;

// Each spy is on a function that its component calls once per render.
const renderSpies = {
  tile: jest.spyOn(productTile, 'describeProductTile'),
  cartBar: jest.spyOn(cartText, 'describeCartSize'),
  grid: jest.spyOn(FlatList.prototype, 'render'),
  screen: jest.spyOn(checkoutHook, 'useCheckout'),
};

function resetRenderCounts() {
  Object.values(renderSpies).forEach((spy) => spy.mockClear());
}

function listRenderedTileNames() {
  return renderSpies.tile.mock.calls.map(([, product]) => product.name);
}

beforeEach(async () => {
  await renderBoothHub({
    products: ['Sticker', 'Keyring', 'Zine', 'Badge'].map((name) => ({ name, initialStock: 20 })),
  });
  await advanceTime(LIST_BATCH_TIMEOUT_MS);
});

test('a tile tap re-renders that tile and the cart bar once', async () => {
  await pressButton('Sticker');
  resetRenderCounts();

  await pressButton('Keyring');

  expect(listRenderedTileNames()).toEqual(['Keyring']);
  expect(renderSpies.cartBar).toHaveBeenCalledTimes(1);
});

test.each(['grid', 'screen'])('a tile tap does not re-render the %s', async (componentName) => {
  expect(renderSpies[componentName]).toHaveBeenCalled();
  resetRenderCounts();

  await pressButton('Keyring');

  expect(renderSpies[componentName]).not.toHaveBeenCalled();
});

test('a sale re-renders only the tiles that it sold', async () => {
  await pressButtons(['Sticker', 'Zine']);
  resetRenderCounts();

  await pressButtons(['Checkout', 'Confirm']);

  expect(new Set(listRenderedTileNames())).toEqual(new Set(['Sticker', 'Zine']));
});

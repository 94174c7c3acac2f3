import { screen, within } from '@testing-library/react-native';

import { getButton } from '../support/interactions';
import { renderSettlement } from '../support/renderSettlement';

test('acceptance check 8: a pool of 15,001 at 50/50 gives each member 7,500 and leaves 1 undistributed', async () => {
  await renderSettlement({
    members: [
      { name: 'Mina', sharePercent: 50 },
      { name: 'Jun', sharePercent: 50 },
    ],
    products: [{ name: 'Lucky bag', price: 15_001 }],
    sales: [{ lines: [{ productName: 'Lucky bag' }] }],
  });

  expect(within(getButton('Mina, 50%')).getByText('₩7,500')).toBeOnTheScreen();
  expect(within(getButton('Jun, 50%')).getByText('₩7,500')).toBeOnTheScreen();
  expect(screen.getByText('Undistributed ₩1')).toBeOnTheScreen();
});

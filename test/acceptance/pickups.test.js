import { screen } from '@testing-library/react-native';

import { pressButton } from '../support/interactions';
import { photographCodes, renderPickupCamera } from '../support/pickups';
import { listRows } from '../support/testDatabase';

test('acceptance check 9: photographing a scanned code again warns and creates no record', async () => {
  const { camera, database } = await renderPickupCamera();
  await photographCodes(camera, ['X']);
  await pressButton('Keep pending');

  await pressButton('Photograph QR');
  await photographCodes(camera, ['X']);

  expect(screen.getByText('Already scanned')).toBeOnTheScreen();
  expect(await listRows(database, 'pickup_scans')).toMatchObject([{ rawCode: 'X' }]);
});

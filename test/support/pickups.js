import { fillField, pressButton } from './interactions';
import { renderBoothHub } from './renderApp';
import { createTestCamera } from './testCamera';

/** Renders a booth that has `pickups` and opens the camera screen. The result also has `camera`. */
export async function renderPickupCamera({ pickups = [], camera = createTestCamera() } = {}) {
  const app = await renderBoothHub({ pickups }, { tab: 'Pickups', services: { camera } });
  await pressButton('Photograph QR');
  return { ...app, camera };
}

/** Presses the shutter with `codes` in front of `camera`. */
export function photographCodes(camera, codes) {
  camera.decodePhoto.mockResolvedValueOnce(codes.map((data) => ({ type: 'qr', data })));
  return pressButton('Take photo');
}

export async function typeCode(text) {
  await pressButton('Type a code');
  await fillField('Pickup code', text);
  await pressButton('Save');
}

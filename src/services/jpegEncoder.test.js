import { AlphaType, ColorType, Skia } from '@shopify/react-native-skia';

import { encodeOpaqueJpeg } from './jpegEncoder';

function createTransparentPng() {
  const surface = Skia.Surface.Make(8, 8);
  surface.getCanvas().clear(Skia.Color('transparent'));
  return surface.makeImageSnapshot().encodeToBytes();
}

test('returns bytes with the JPEG signature', () => {
  expect([...encodeOpaqueJpeg(createTransparentPng(), 80).slice(0, 3)]).toEqual([0xff, 0xd8, 0xff]);
});

test('makes transparent pixels white', () => {
  const jpegBytes = encodeOpaqueJpeg(createTransparentPng(), 80);

  const image = Skia.Image.MakeImageFromEncoded(Skia.Data.fromBytes(jpegBytes));
  const pixel = image.readPixels(0, 0, {
    width: 1,
    height: 1,
    colorType: ColorType.RGBA_8888,
    alphaType: AlphaType.Unpremul,
  });
  expect([...pixel]).toEqual([255, 255, 255, 255]);
});

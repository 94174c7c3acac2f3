import { ImageFormat, Skia } from '@shopify/react-native-skia';

import { palette } from '../constants/theme';

/**
 * Converts `pngBytes` to JPEG bytes on a white background, at a `quality` of 0–100.
 * Android's own encoder makes transparent pixels black, which ruins cut-out artwork and transparent QR codes.
 */
export function encodeOpaqueJpeg(pngBytes, quality) {
  const image = Skia.Image.MakeImageFromEncoded(Skia.Data.fromBytes(pngBytes));
  const surface = Skia.Surface.Make(image.width(), image.height());
  const canvas = surface.getCanvas();
  canvas.clear(Skia.Color(palette.card));
  canvas.drawImage(image, 0, 0);
  return surface.makeImageSnapshot().encodeToBytes(ImageFormat.JPEG, quality);
}

import { browserFiles } from './browserFiles';

/** Stands in for src/services/photoPicker.js. Both sources open the file chooser, and nothing is cropped. */
export const browserPhotoPicker = {
  isCameraSupported: true,
  requestCameraPermission: async () => true,
  getPendingPhoto: async () => null,

  async pickPhoto(_source, { maxDimension, jpegQuality }) {
    const file = await browserFiles.pickFile();
    if (!file) return null;

    const image = await createImageBitmap(new Blob([await file.readBytes()]));
    const scale = Math.min(1, maxDimension / Math.max(image.width, image.height));
    const canvas = new OffscreenCanvas(Math.ceil(image.width * scale), Math.ceil(image.height * scale));
    const context = canvas.getContext('2d');
    context.fillStyle = 'white';
    context.fillRect(0, 0, canvas.width, canvas.height);
    context.drawImage(image, 0, 0, canvas.width, canvas.height);
    const blob = await canvas.convertToBlob({ type: 'image/jpeg', quality: jpegQuality / 100 });
    return new Uint8Array(await blob.arrayBuffer());
  },
};

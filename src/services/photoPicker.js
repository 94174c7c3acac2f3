import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import {
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';
import { Platform } from 'react-native';

import { encodeOpaqueJpeg } from './jpegEncoder';

// Below this API level, expo-image-picker's camera needs WRITE_EXTERNAL_STORAGE, which the app does not request.
const MIN_ANDROID_CAMERA_API_LEVEL = 29;

export const photoPicker = {
  isCameraSupported: Platform.OS !== 'android' || Platform.Version >= MIN_ANDROID_CAMERA_API_LEVEL,

  /** Resolves with whether the camera may be used. The system's library picker needs no permission. */
  async requestCameraPermission() {
    const { granted } = await requestCameraPermissionsAsync();
    return granted;
  },

  /**
   * Opens `source`, 'library' or 'camera', and resolves with JPEG bytes, or with null when the user cancels.
   * `options` has `maxDimension` for the longer side in pixels, `jpegQuality` of 0–100 and `isCroppedToSquare`.
   */
  async pickPhoto(source, options) {
    const launchPicker = source === 'camera' ? launchCameraAsync : launchImageLibraryAsync;
    const { canceled, assets } = await launchPicker({
      mediaTypes: ['images'],
      allowsEditing: options.isCroppedToSquare,
      aspect: [1, 1],
    });
    return canceled ? null : convertToJpeg(assets[0].uri, options);
  },

  /** Resolves with the result of a `pickPhoto` during which Android destroyed the activity, or with null. */
  async getPendingPhoto(options) {
    const result = await getPendingResultAsync();
    return result?.assets ? convertToJpeg(result.assets[0].uri, options) : null;
  },
};

async function convertToJpeg(uri, { maxDimension, jpegQuality }) {
  const resizedUri = await consumeCacheFile(uri, (file) => saveResizedPng(file.uri, maxDimension));
  const pngBytes = await consumeCacheFile(resizedUri, (file) => file.bytes());
  return encodeOpaqueJpeg(pngBytes, jpegQuality);
}

async function consumeCacheFile(uri, readFile) {
  const file = new File(uri);
  try {
    return await readFile(file);
  } finally {
    file.delete();
  }
}

// Measures the decoded image, because the picker may report a width and height of 0.
async function saveResizedPng(uri, maxDimension) {
  const context = ImageManipulator.manipulate(uri);
  const originalImage = await context.renderAsync();
  const { width, height } = originalImage;
  if (Math.max(width, height) > maxDimension) {
    context.resize(width >= height ? { width: maxDimension } : { height: maxDimension });
  }
  const resizedImage = await context.renderAsync();
  const result = await resizedImage.saveAsync({ format: SaveFormat.PNG });
  [context, originalImage, resizedImage].forEach((nativeObject) => nativeObject.release());
  return result.uri;
}

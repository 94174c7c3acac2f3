import { Camera, CameraView } from 'expo-camera';
import { File } from 'expo-file-system';

/** Props and results have expo-camera's own shapes. */
export const camera = {
  CameraView,
  getPermission: () => Camera.getCameraPermissionsAsync(),
  requestPermission: () => Camera.requestCameraPermissionsAsync(),
  decodePhoto: (uri) => Camera.scanFromURLAsync(uri, ['qr']),
  deletePhoto: async (uri) => new File(uri).delete(),
};

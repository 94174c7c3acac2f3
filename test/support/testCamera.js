import { useEffect, useEffectEvent, useImperativeHandle } from 'react';
import { View } from 'react-native';

export const CAMERA_PERMISSIONS = {
  granted: { status: 'granted', canAskAgain: true },
  undetermined: { status: 'undetermined', canAskAgain: true },
  denied: { status: 'denied', canAskAgain: true },
  blocked: { status: 'denied', canAskAgain: false },
};

/**
 * Stands in for src/services/camera.js: permitted, ready at once, and with no code in its photos.
 * `startPreview(props)` runs when a CameraView mounts, and `takePicture` is that view's `takePictureAsync`.
 */
export function createTestCamera() {
  const startPreview = jest.fn(({ onCameraReady }) => onCameraReady());
  const takePicture = jest.fn().mockResolvedValue({ uri: 'file:///cache/Camera/photo.jpg' });

  function CameraView({ ref, ...props }) {
    const handleMount = useEffectEvent(() => startPreview(props));
    useImperativeHandle(ref, () => ({ takePictureAsync: takePicture }), []);
    useEffect(() => {
      handleMount();
    }, []);
    return <View testID="camera-view" {...props} />;
  }

  return {
    CameraView,
    startPreview,
    takePicture,
    getPermission: jest.fn().mockResolvedValue(CAMERA_PERMISSIONS.granted),
    requestPermission: jest.fn().mockResolvedValue(CAMERA_PERMISSIONS.granted),
    decodePhoto: jest.fn().mockResolvedValue([]),
    deletePhoto: jest.fn().mockResolvedValue(),
  };
}

import ScreenLayout from '../components/ScreenLayout';

export default function PickupCameraScreen() {
  return <ScreenLayout title="PickupCamera" />;
}

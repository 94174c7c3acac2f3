import ScreenLayout from '../components/ScreenLayout';

export default function BoothEditorScreen() {
  return <ScreenLayout title="BoothEditor" />;
}

import ScreenLayout from '../components/ScreenLayout';

export default function ProductEditorScreen() {
  return <ScreenLayout title="ProductEditor" />;
}

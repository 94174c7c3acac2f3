import ScreenLayout from '../components/ScreenLayout';

export default function OfferEditorScreen() {
  return <ScreenLayout title="OfferEditor" />;
}

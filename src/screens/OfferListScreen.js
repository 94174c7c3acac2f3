import ScreenLayout from '../components/ScreenLayout';

export default function OfferListScreen() {
  return <ScreenLayout title="OfferList" />;
}

import ScreenLayout from '../components/ScreenLayout';

export default function TransferDetailsScreen() {
  return <ScreenLayout title="TransferDetails" />;
}

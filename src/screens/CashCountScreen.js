import ScreenLayout from '../components/ScreenLayout';

export default function CashCountScreen() {
  return <ScreenLayout title="CashCount" />;
}

import ScreenLayout from '../components/ScreenLayout';

export default function ArchivedBoothsScreen() {
  return <ScreenLayout title="ArchivedBooths" />;
}

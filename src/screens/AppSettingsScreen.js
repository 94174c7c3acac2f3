import ScreenLayout from '../components/ScreenLayout';

export default function AppSettingsScreen() {
  return <ScreenLayout title="AppSettings" />;
}

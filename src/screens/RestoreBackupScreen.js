import ScreenLayout from '../components/ScreenLayout';

export default function RestoreBackupScreen() {
  return <ScreenLayout title="RestoreBackup" />;
}

import ScreenLayout from '../components/ScreenLayout';

export default function ProductImportScreen() {
  return <ScreenLayout title="ProductImport" />;
}

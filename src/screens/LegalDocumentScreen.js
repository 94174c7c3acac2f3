import ScreenLayout from '../components/ScreenLayout';

export default function LegalDocumentScreen() {
  return <ScreenLayout title="LegalDocument" />;
}

import HubTabLayout from '../components/HubTabLayout';

export default function RecordsScreen() {
  return <HubTabLayout />;
}

import HubTabLayout from '../components/HubTabLayout';

export default function ProductSetupScreen() {
  return <HubTabLayout />;
}

import HubTabLayout from '../components/HubTabLayout';

export default function PickupListScreen() {
  return <HubTabLayout />;
}

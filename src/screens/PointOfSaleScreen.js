import HubTabLayout from '../components/HubTabLayout';

export default function PointOfSaleScreen() {
  return <HubTabLayout />;
}

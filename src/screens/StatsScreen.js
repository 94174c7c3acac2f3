import HubTabLayout from '../components/HubTabLayout';

export default function StatsScreen() {
  return <HubTabLayout />;
}

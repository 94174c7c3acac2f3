import ScreenLayout from '../components/ScreenLayout';

export default function PlanScreen() {
  return <ScreenLayout title="Plan" />;
}

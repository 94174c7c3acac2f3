import ScreenLayout from '../components/ScreenLayout';

export default function ExpenseListScreen() {
  return <ScreenLayout title="ExpenseList" />;
}

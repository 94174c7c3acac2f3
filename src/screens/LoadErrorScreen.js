import ErrorState from '../components/ErrorState';

export default function LoadErrorScreen({ onRetry }) {
  return <ErrorState onRetry={onRetry} />;
}

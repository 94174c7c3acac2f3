import ErrorState from './ErrorState';
import LoadingState from './LoadingState';

/** Renders the error or loading state of a `useDatabaseQuery` result, and otherwise `children(data)`. */
export default function QueryContent({ query, children }) {
  if (query.error) return <ErrorState onRetry={query.reload} />;
  if (query.data === undefined) return <LoadingState />;
  return children(query.data);
}

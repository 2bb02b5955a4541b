import { ErrorState } from '@components/molecules/ErrorState';
import { SkeletonList } from '@components/molecules/SkeletonList';
import { UnavailableState } from '@components/molecules/UnavailableState';
import { ScrollBody } from './ScrollBody';

/** Renders `children(data)` once the React Query result `query` has data. Null data means the record is gone. */
export function QueryState({ query, unavailableState = <UnavailableState />, children }) {
  if (query.data === null) {
    return <ScrollBody>{unavailableState}</ScrollBody>;
  }
  if (query.data !== undefined) {
    return children(query.data);
  }
  if (query.isError) {
    return (
      <ScrollBody>
        <ErrorState error={query.error} onRetry={query.refetch} />
      </ScrollBody>
    );
  }
  return <SkeletonList />;
}

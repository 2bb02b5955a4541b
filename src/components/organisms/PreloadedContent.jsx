import { useEffect, useState } from 'react';
import { SkeletonList } from '@components/molecules/SkeletonList';
import { usePreloadedQueries } from '@hooks/records/useWorkspaceQuery';

// Most reads end sooner, and a skeleton that is shown for a few frames is a flicker.
const SKELETON_DELAY_MS = 200;

/** Mounts `children` once, when `queries`, those of their sections, have settled. Each section shows its own error. */
export function PreloadedContent({ queries, children }) {
  return usePreloadedQueries(queries) ? children : <DelayedSkeleton />;
}

function DelayedSkeleton() {
  const [hasCards, setHasCards] = useState(false);

  useEffect(() => {
    const timeoutId = setTimeout(() => setHasCards(true), SKELETON_DELAY_MS);
    return () => clearTimeout(timeoutId);
  }, []);

  return <SkeletonList cardCount={hasCards ? undefined : 0} />;
}

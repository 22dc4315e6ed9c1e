// The shapes of a driver's or a tour's page while it loads.

import { Skeleton } from '../feedback/Skeleton';
import { SkeletonShape } from '../feedback/SkeletonShape';
import { Column } from '../layout/Column';

export function ListingSkeleton({ kind }: { kind: 'driver' | 'tour' }) {
  return (
    <Skeleton>
      <Column gap="gutter">
        {kind === 'driver' ? (
          <SkeletonShape width={88} height={88} />
        ) : (
          <SkeletonShape width="100%" height={180} radius="l" />
        )}
        <Column gap="m">
          <SkeletonShape width="60%" height={22} />
          <SkeletonShape width="40%" height={14} />
        </Column>
        <SkeletonShape width="100%" height={76} radius="l" />
        <SkeletonShape width="100%" height={140} radius="l" />
      </Column>
    </Skeleton>
  );
}

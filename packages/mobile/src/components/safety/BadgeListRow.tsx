// A ListRow with a badge: at its end, or below its text in a compact layout.

import type { ReactNode } from 'react';
import { ListRow, type ListRowProps } from '../controls/ListRow';
import { Row } from '../layout/Row';
import { useIsCompactLayout } from '../layout/useIsCompactLayout';

interface BadgeListRowProps extends Omit<
  ListRowProps,
  'trailing' | 'children'
> {
  badge: ReactNode;
}

export function BadgeListRow({ badge, ...rowProps }: BadgeListRowProps) {
  const isCompact = useIsCompactLayout();
  if (!isCompact || !badge) return <ListRow {...rowProps} trailing={badge} />;
  return (
    <ListRow {...rowProps}>
      <Row>{badge}</Row>
    </ListRow>
  );
}

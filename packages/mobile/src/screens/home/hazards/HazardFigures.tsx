// How often a hazard was confirmed, and its age.

import { FigureRow } from '../../../components/layout/FigureRow';
import { RowGroup } from '../../../components/layout/RowGroup';
import { useIsCompactLayout } from '../../../components/layout/useIsCompactLayout';
import { formatAge } from '../../../domain/formatting';
import type { CachedHazard } from '../../../domain/hazardCache';
import { formatTimeAgo } from '../../../domain/hazardText';
import { useCurrentTime } from '../../../hooks/useCurrentTime';

export function HazardFigures({ hazard }: { hazard: CachedHazard }) {
  const { confirmations, createdAt, lastConfirmedAt } = hazard;
  const nowMs = useCurrentTime(10_000);
  const isCompact = useIsCompactLayout();
  const figures = [
    {
      value: String(confirmations),
      label: confirmations === 1 ? 'Confirmation' : 'Confirmations',
    },
    { value: formatAge(createdAt, nowMs), label: 'On the map' },
    { value: formatTimeAgo(lastConfirmedAt, nowMs), label: 'Last seen' },
  ];
  return (
    <RowGroup>
      <FigureRow figures={isCompact ? figures.slice(0, 2) : figures} />
    </RowGroup>
  );
}

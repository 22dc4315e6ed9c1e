// The user's own path: the server's points, continued by the phone's newer fixes.

import { useMemo } from 'react';
import { useStore } from 'zustand';
import { MapLine } from '../../../components/map/MapLine';
import { useServices } from '../../../context/ServicesContext';
import { toPosition } from '../../../domain/geometry';
import type { Share } from '../../../services/api/shares';

export function ShareTrail({ points }: { points?: Share['points'] }) {
  const fixes = useStore(
    useServices().sharing.trailStore,
    state => state.fixes
  );
  const positions = useMemo(() => {
    const firstFixTimeMs = fixes.at(0)?.timestampMs ?? Infinity;
    const earlierPoints = (points ?? []).filter(
      ({ at }) => Date.parse(at) < firstFixTimeMs
    );
    return [...earlierPoints, ...fixes].map(toPosition);
  }, [points, fixes]);
  return <MapLine id="share-trail" positions={positions} />;
}

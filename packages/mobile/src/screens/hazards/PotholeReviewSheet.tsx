// The suspected potholes as a list and as pins: hard jolts, then smaller bumps.

import { useEffect, useState } from 'react';
import { Button } from '../../components/controls/Button';
import { HazardIcon } from '../../components/hazards/HazardIcon';
import { RowGroup } from '../../components/layout/RowGroup';
import { Section } from '../../components/layout/Section';
import { useIsCompactLayout } from '../../components/layout/useIsCompactLayout';
import { MapPin } from '../../components/map/MapPin';
import { SheetPanel } from '../../components/map/SheetPanel';
import { useMapCamera } from '../../components/map/useMapCamera';
import { useServices } from '../../context/ServicesContext';
import { getBounds, type Coordinates } from '../../domain/geometry';
import { PointNumber } from './PointNumber';
import { ReviewPointRow } from './ReviewPointRow';
import { usePotholeReview } from './usePotholeReview';

const GROUPS = [
  { kind: 'jolt', title: 'Hard jolts' },
  {
    kind: 'bump',
    title: 'Smaller bumps',
    footnote: 'These can also be speed bumps, drain covers or rough road.',
  },
];

export function PotholeReviewSheet({ onClose }: { onClose: () => void }) {
  const { points, confirmPoint, discardPoints } = usePotholeReview();
  const { feedback } = useServices();
  const isCompact = useIsCompactLayout();
  const camera = useMapCamera();
  const [framedPoints, setFramedPoints] = useState<Coordinates[]>(() =>
    points.map(point => point.event)
  );
  const openPoints = points.filter(point => point.status === 'open');

  useEffect(() => {
    if (framedPoints.length > 0) camera?.fitBounds(getBounds(framedPoints));
  }, [camera, framedPoints]);

  async function handleDiscardAll() {
    const isConfirmed = await feedback.askConfirmation({
      title: `Discard ${openPoints.length} points?`,
      message: 'They’re deleted from your phone, and nothing is reported.',
      confirmLabel: 'Yes, discard them',
      cancelLabel: 'Keep them',
      isDestructive: true,
    });
    if (isConfirmed) discardPoints(openPoints);
  }

  function renderFooter() {
    if (openPoints.length === 0) {
      return <Button label="Done" onPress={onClose} />;
    }
    return (
      openPoints.length > 1 && (
        <Button
          label={
            openPoints.length === points.length
              ? 'Discard all'
              : 'Discard the rest'
          }
          variant="plain"
          size="small"
          onPress={handleDiscardAll}
        />
      )
    );
  }

  return (
    <>
      {points
        .filter(point => point.status !== 'discarded')
        .map(point => (
          <MapPin
            key={point.number}
            id={`review-point-${point.number}`}
            coordinates={point.event}
          >
            <PointNumber point={point} />
          </MapPin>
        ))}
      <SheetPanel
        title={
          points.length === 1 ? 'Was this a pothole?' : 'Were these potholes?'
        }
        subtitle="Nothing is shared until you confirm."
        leading={!isCompact && <HazardIcon type="pothole" hasTile />}
        footer={renderFooter()}
        onClose={onClose}
      >
        {GROUPS.map(({ kind, ...section }) => {
          const groupPoints = points.filter(point => point.kind === kind);
          return (
            groupPoints.length > 0 && (
              <Section key={kind} {...section}>
                <RowGroup>
                  {groupPoints.map(point => (
                    <ReviewPointRow
                      key={point.number}
                      point={point}
                      onPress={() => setFramedPoints([point.event])}
                      onConfirm={() => confirmPoint(point)}
                      onDiscard={() => discardPoints([point])}
                    />
                  ))}
                </RowGroup>
              </Section>
            )
          );
        })}
      </SheetPanel>
    </>
  );
}

import { useEffect, useState } from 'react';
import { useServices } from '../../context/ServicesContext';
import type { JoltEvent } from '../../domain/joltDetectionEvents';
import { getErrorMessage } from '../../services/api/errorMessages';

export type PointStatus = 'open' | 'sending' | 'sent' | 'queued' | 'discarded';

export interface ReviewPoint {
  /** Shown on the map and in the list. */
  number: number;
  kind: 'jolt' | 'bump';
  event: JoltEvent;
  status: PointStatus;
}

/** The points to review. An answered point keeps its position in the list. */
export function usePotholeReview() {
  const { drive, feedback, offlineQueue } = useServices();
  const { potholes } = drive;
  const [points, setPoints] = useState(() => {
    const { jolts, bumps } = potholes.getFindings();
    return [...jolts, ...bumps].map((event, index): ReviewPoint => ({
      number: index + 1,
      kind: index < jolts.length ? 'jolt' : 'bump',
      event,
      status: 'open',
    }));
  });

  useEffect(() => potholes.markPromptShown(), [potholes]);

  useEffect(
    () =>
      offlineQueue.sentWrites.subscribe(({ write: { body } }) =>
        setPoints(currentPoints =>
          currentPoints.map(point =>
            point.status === 'queued' &&
            point.event.lat === body.lat &&
            point.event.lng === body.lng
              ? { ...point, status: 'sent' }
              : point
          )
        )
      ),
    [offlineQueue]
  );

  function setStatus(events: JoltEvent[], status: PointStatus) {
    setPoints(currentPoints =>
      currentPoints.map(point =>
        events.includes(point.event) ? { ...point, status } : point
      )
    );
  }

  async function confirmPoint({ event }: ReviewPoint) {
    setStatus([event], 'sending');
    try {
      setStatus([event], await potholes.confirmEvent(event));
    } catch (error) {
      setStatus([event], 'open');
      feedback.showToast('warning', getErrorMessage(error));
    }
  }

  function discardPoints(discardedPoints: ReviewPoint[]) {
    const events = discardedPoints.map(point => point.event);
    potholes.discardEvents(events);
    setStatus(events, 'discarded');
  }

  return { points, confirmPoint, discardPoints };
}

import type { Schemas } from '../../../src/services/api/types';
import type { FakeRouter } from './FakeRouter';

type Batch = Schemas['LocationBatchRequest'];

export function addTrackingRoutes(router: FakeRouter) {
  const records = {
    points: [] as Schemas['LocationPointRequest'][],
    isTracking: true,
  };

  router.addRoute<Batch, Schemas['LocationBatchResponse']>(
    'POST',
    '/location-points',
    ({ body }) => {
      const points = body.points.filter(point => point !== null);
      records.points.push(...points);
      return { acceptedCount: points.length, isTracking: records.isTracking };
    }
  );

  return records;
}

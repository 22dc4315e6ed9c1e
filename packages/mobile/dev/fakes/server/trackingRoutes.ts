import type { FakeRouter } from './FakeRouter';

export function addTrackingRoutes(_router: FakeRouter) {
  return {};
}

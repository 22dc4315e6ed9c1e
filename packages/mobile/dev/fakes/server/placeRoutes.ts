import type { FakeRouter } from './FakeRouter';

export function addPlaceRoutes(_router: FakeRouter) {
  return {};
}

import type { FakeRouter } from './FakeRouter';

export function addHazardRoutes(_router: FakeRouter) {
  return {};
}

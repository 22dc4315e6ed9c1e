import type { FakeRouter } from './FakeRouter';

export function addWatchRoutes(_router: FakeRouter) {
  return {};
}

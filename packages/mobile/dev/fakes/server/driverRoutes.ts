import type { FakeRouter } from './FakeRouter';

export function addDriverRoutes(_router: FakeRouter) {
  return {};
}

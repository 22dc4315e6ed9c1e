import type { FakeRouter } from './FakeRouter';

export function addTourRoutes(_router: FakeRouter) {
  return {};
}

import type { FakeRouter } from './FakeRouter';

export function addModerationRoutes(_router: FakeRouter) {
  return {};
}

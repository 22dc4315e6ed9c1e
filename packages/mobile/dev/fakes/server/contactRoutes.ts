import type { FakeRouter } from './FakeRouter';

export function addContactRoutes(_router: FakeRouter) {
  return {};
}

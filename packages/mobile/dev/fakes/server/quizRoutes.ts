import type { FakeRouter } from './FakeRouter';

export function addQuizRoutes(_router: FakeRouter) {
  return {};
}

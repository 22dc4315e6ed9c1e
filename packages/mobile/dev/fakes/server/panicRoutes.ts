import type { Activity } from '../../../src/services/api/activity';
import type { FakeRouter } from './FakeRouter';

export function addPanicRoutes(_router: FakeRouter, _activity: Activity) {
  return {};
}

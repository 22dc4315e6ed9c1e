import type { Activity } from '../../../src/services/api/activity';
import type { FakeRouter } from './FakeRouter';

export function addTripRoutes(_router: FakeRouter, _activity: Activity) {
  return {};
}

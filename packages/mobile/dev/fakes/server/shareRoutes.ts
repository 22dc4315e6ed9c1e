import type { Activity } from '../../../src/services/api/activity';
import type { FakeRouter } from './FakeRouter';

export function addShareRoutes(_router: FakeRouter, _activity: Activity) {
  return {};
}

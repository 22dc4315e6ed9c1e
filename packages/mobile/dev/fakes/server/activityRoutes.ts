import type { Activity } from '../../../src/services/api/activity';
import type { FakeRouter } from './FakeRouter';

/** The panic, trip and share routes store their open record in the result. */
export function addActivityRoutes(router: FakeRouter): Activity {
  const activity: Activity = {
    panicAlert: null,
    trip: null,
    shareSession: null,
    viewers: [],
  };
  router.addRoute('GET', '/activity', () => activity);
  return activity;
}

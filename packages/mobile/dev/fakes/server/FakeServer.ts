// The in-memory server of the Jest tests. It stores and returns records;
// business rules exist only in the real server.

import type {
  EventSocket,
  EventSocketListener,
} from '../../../src/services/realtime/eventSocket';
import { addAccountRoutes } from './accountRoutes';
import { addActivityRoutes } from './activityRoutes';
import { addContactRoutes } from './contactRoutes';
import { addDriverRoutes } from './driverRoutes';
import { addHazardRoutes } from './hazardRoutes';
import { addModerationRoutes } from './moderationRoutes';
import { addPanicRoutes } from './panicRoutes';
import { addPlaceRoutes } from './placeRoutes';
import { addQuizRoutes } from './quizRoutes';
import { addShareRoutes } from './shareRoutes';
import { addTourRoutes } from './tourRoutes';
import { addTrackingRoutes } from './trackingRoutes';
import { addTripRoutes } from './tripRoutes';
import { FakeRouter } from './FakeRouter';
import { addWatchRoutes } from './watchRoutes';

export class FakeServer extends FakeRouter implements EventSocket {
  readonly accounts = addAccountRoutes(this);
  readonly activity = addActivityRoutes(this);
  readonly contacts = addContactRoutes(this);
  readonly drivers = addDriverRoutes(this);
  readonly hazards = addHazardRoutes(this);
  readonly moderation = addModerationRoutes(this);
  readonly panic = addPanicRoutes(this, this.activity);
  readonly places = addPlaceRoutes(this);
  readonly quiz = addQuizRoutes(this);
  readonly shares = addShareRoutes(this, this.activity);
  readonly tours = addTourRoutes(this);
  readonly tracking = addTrackingRoutes(this);
  readonly trips = addTripRoutes(this, this.activity);
  readonly watches = addWatchRoutes(this);

  private readonly socketListeners = new Set<EventSocketListener>();

  connect(_token: string, listener: EventSocketListener) {
    this.socketListeners.add(listener);
    listener.onConnect();
    return () => this.socketListeners.delete(listener);
  }

  publishEvent(name: string, payload: unknown): void {
    this.socketListeners.forEach(listener => listener.onEvent(name, payload));
  }

  publishResourceChange(resource: string): void {
    this.publishEvent('resourceChanged', { resource });
  }
}

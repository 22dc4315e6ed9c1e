import type { Activity } from '../../../src/services/api/activity';
import type { Schemas } from '../../../src/services/api/types';
import { getRecord, toPage, type FakeRouter } from './FakeRouter';

type PanicAlert = Schemas['PanicAlertResponse'];
type Recipient = Schemas['RecipientResponse'];
type Delivery = Schemas['DeliveryResponse'];

export function buildRecipient(overrides: Partial<Recipient> = {}): Recipient {
  return {
    contactId: 'contact-1',
    name: 'Sofia Rossi',
    linkUrl: 'https://waykeep.example/v/link-1',
    seenAt: null,
    acknowledgedAt: null,
    isWatching: false,
    ...overrides,
  };
}

export function buildDelivery(overrides: Partial<Delivery> = {}): Delivery {
  return {
    id: 'delivery-1',
    contactId: 'contact-1',
    channel: 'sms',
    kind: 'panicAlert',
    state: 'sent',
    attemptCount: 0,
    failureReason: null,
    nextAttemptAt: null,
    sentAt: null,
    ...overrides,
  };
}

export function buildPanicAlert(
  overrides: Partial<PanicAlert> = {}
): PanicAlert {
  const now = new Date().toISOString();
  return {
    id: 'alert-1',
    userId: 'user-1',
    status: 'active',
    isOpen: true,
    createdAt: now,
    startedAt: now,
    resolvedAt: null,
    endedAt: null,
    lastLat: null,
    lastLng: null,
    lastSeenAt: null,
    lastPoint: null,
    locationDescription: null,
    recipients: [],
    deliveries: [],
    ...overrides,
  };
}

export function addPanicRoutes(router: FakeRouter, activity: Activity) {
  const records = {
    alerts: [] as PanicAlert[],
    /** The fields that a new alert gets. */
    newAlertFields: {} as Partial<PanicAlert>,
  };

  function resolveAlert(alert: PanicAlert): PanicAlert {
    const resolvedAt = new Date().toISOString();
    activity.panicAlert = null;
    return Object.assign(alert, {
      status: 'resolved',
      isOpen: false,
      resolvedAt,
      endedAt: resolvedAt,
    });
  }

  router.addRoute<{ id: string; resolvedAt?: string }>(
    'POST',
    '/panic-alerts',
    ({ body }) => {
      if (!activity.panicAlert) {
        activity.panicAlert = buildPanicAlert({
          id: body.id,
          ...records.newAlertFields,
        });
        records.alerts.push(activity.panicAlert);
      }
      const alert = activity.panicAlert;
      return body.resolvedAt ? resolveAlert(alert) : alert;
    }
  );
  router.addRoute('GET', '/panic-alerts', () => toPage(records.alerts));
  router.addRoute('GET', '/panic-alerts/:id', ({ pathParams }) =>
    getRecord(records.alerts, pathParams.id)
  );
  router.addRoute('POST', '/panic-alerts/:id/resolve', ({ pathParams }) =>
    resolveAlert(getRecord(records.alerts, pathParams.id))
  );
  router.addRoute('POST', '/deliveries/:id/resend', ({ pathParams }) =>
    buildDelivery({ id: pathParams.id, state: 'queued' })
  );

  return records;
}

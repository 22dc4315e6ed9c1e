import type { Schemas } from '../../../src/services/api/types';
import { getRecord, toPage, type FakeRouter } from './FakeRouter';

type Contact = Schemas['ContactResponse'];

export function buildContact(overrides: Partial<Contact> = {}): Contact {
  return {
    id: 'contact-1',
    ownerId: 'user-1',
    name: 'Sofia Rossi',
    phone: '+33639980101',
    email: 'sofia@example.com',
    onPanic: true,
    onTrip: true,
    onShare: true,
    viaPush: true,
    viaSms: true,
    viaEmail: true,
    channels: { push: 'available', sms: 'available', email: 'available' },
    isReady: true,
    createdAt: '2027-01-01T00:00:00Z',
    ...overrides,
  };
}

export function addContactRoutes(router: FakeRouter) {
  const records = { items: [] as Contact[] };

  router.addRoute('GET', '/contacts', () => toPage(records.items));
  router.addRoute<Partial<Contact>>('POST', '/contacts', ({ body }) => {
    const existingContact = records.items.find(({ id }) => id === body.id);
    if (existingContact) return existingContact;
    const contact = buildContact(body);
    records.items.push(contact);
    return contact;
  });
  router.addRoute<Partial<Contact>>('PATCH', '/contacts/:id', request =>
    Object.assign(getRecord(records.items, request.pathParams.id), request.body)
  );
  router.addRoute('DELETE', '/contacts/:id', ({ pathParams }) => {
    records.items = records.items.filter(({ id }) => id !== pathParams.id);
    return null;
  });

  return records;
}

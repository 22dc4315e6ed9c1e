import type { Booking } from '../../../src/services/api/bookings';
import type { Tour } from '../../../src/services/api/tours';
import type { Schemas } from '../../../src/services/api/types';
import { buildDriver } from './driverRoutes';
import { getRecord, toPage, type FakeRouter } from './FakeRouter';

const STATUS_BY_TRANSITION: Record<string, Booking['status']> = {
  accept: 'accepted',
  decline: 'declined',
  cancel: 'cancelled',
};

export function buildTour(overrides: Partial<Tour> = {}): Tour {
  return {
    id: 'tour-1',
    operatorId: 'user-2',
    operator: buildDriver(),
    title: 'Èze and the Corniche',
    description: 'Along the coast road.',
    seats: 30,
    priceText: '€45 each',
    dates: ['2027-03-20', '2027-03-21'],
    upcomingDates: [
      { date: '2027-03-20', seatsLeft: 30 },
      { date: '2027-03-21', seatsLeft: 6 },
    ],
    area: 'Èze',
    cover: 'coast-road',
    withdrawn: false,
    hidden: false,
    ...overrides,
  };
}

export function buildBooking(overrides: Partial<Booking> = {}): Booking {
  return {
    id: 'booking-1',
    tourId: 'tour-1',
    tour: buildTour(),
    userId: 'user-1',
    travellerName: 'Emma Walsh',
    travellerPhone: null,
    operatorPhone: null,
    date: '2027-03-20',
    partySize: 4,
    pickup: 'Port Hercule',
    status: 'requested',
    seatsLeft: 30,
    isPast: false,
    createdAt: '2027-03-15T10:00:00Z',
    ...overrides,
  };
}

export function addTourRoutes(router: FakeRouter) {
  const records = { tours: [] as Tour[], bookings: [] as Booking[] };

  const listTours = () => toPage(records.tours.filter(tour => !tour.withdrawn));
  const listBookings = (): Schemas['BookingPage'] => ({
    ...toPage(records.bookings),
    totalCount: records.bookings.length,
  });
  const toTourFields = ({ cover, ...request }: Schemas['TourRequest']) => ({
    ...request,
    cover: cover ?? 'coast-road',
    upcomingDates: request.dates.map(date => ({
      date,
      seatsLeft: request.seats,
    })),
  });

  router.addRoute('GET', '/tours', listTours);
  router.addRoute('GET', '/tours/:id', ({ pathParams }) =>
    getRecord(records.tours, pathParams.id)
  );
  router.addRoute('GET', '/tours/mine', listTours);
  router.addRoute<Schemas['TourRequest']>('POST', '/tours', ({ body }) => {
    const id = `tour-${records.tours.length + 1}`;
    records.tours.unshift(buildTour({ ...toTourFields(body), id }));
    return records.tours[0];
  });
  router.addRoute<Schemas['TourRequest']>(
    'PUT',
    '/tours/:id',
    ({ pathParams, body }) =>
      Object.assign(getRecord(records.tours, pathParams.id), toTourFields(body))
  );
  router.addRoute('DELETE', '/tours/:id', ({ pathParams }) => {
    getRecord(records.tours, pathParams.id).withdrawn = true;
  });

  router.addRoute('GET', '/bookings', listBookings);
  router.addRoute('GET', '/bookings/inbox', listBookings);
  router.addRoute<Partial<Booking>>('POST', '/bookings', ({ body }) => {
    records.bookings.unshift(buildBooking(body));
    return records.bookings[0];
  });
  router.addRoute('POST', '/bookings/:id/:transition', ({ pathParams }) =>
    Object.assign(getRecord(records.bookings, pathParams.id), {
      status: STATUS_BY_TRANSITION[pathParams.transition],
    })
  );

  return records;
}

import { act, screen } from '@testing-library/react-native';
import { buildDriver } from '../../../dev/fakes/server/driverRoutes';
import { FakeHttpError } from '../../../dev/fakes/server/FakeRouter';
import { FakeServer } from '../../../dev/fakes/server/FakeServer';
import { buildBooking, buildTour } from '../../../dev/fakes/server/tourRoutes';
import {
  fillField,
  pressButton,
  renderApp,
  user,
} from '../../../dev/testing/renderApp';

async function openTours(records = {}, ownProfile = null) {
  const server = new FakeServer();
  Object.assign(server.tours, { tours: [buildTour()], ...records });
  server.drivers.ownProfile = ownProfile;
  const launch = await renderApp({ server });
  await pressButton('Tours');
  return launch;
}

function openToursAsOperator(records?) {
  const tours = [buildTour({ operatorId: 'user-1' })];
  return openTours({ tours, ...records }, buildDriver({ userId: 'user-1' }));
}

async function fillBooking(partySize) {
  await pressButton('Book');
  await fillField('Party size', partySize);
  await fillField('Pickup point', 'Port Hercule');
}

async function selectDate(name) {
  await user.press(await screen.findByRole('radio', { name }));
}

describe('a traveller', () => {
  test('a booking does not link to a withdrawn tour', async () => {
    const tour = buildTour({ withdrawn: true });
    await openTours({
      bookings: [buildBooking({ tour, status: 'cancelled' })],
    });

    await pressButton('My bookings');

    expect(screen.getByText('Tour withdrawn')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^Èze/ })).toBeNull();
  });

  test('the date chosen in the list is the one booked', async () => {
    const { server } = await openTours();
    await selectDate('Sun 21 Mar');
    await fillBooking(' 4 ');

    await pressButton('Request booking');

    expect(server.tours.bookings).toMatchObject([
      { date: '2027-03-21', partySize: 4, pickup: 'Port Hercule' },
    ]);
  });

  test('a date with enough seats clears the party size error', async () => {
    await openTours();
    await selectDate('Sun 21 Mar');
    await fillBooking('7');
    await pressButton('Request booking');
    expect(screen.getByText('That date has 6 seats left.')).toBeOnTheScreen();

    await selectDate(/^Sat 20 Mar/);

    expect(screen.queryByText('That date has 6 seats left.')).toBeNull();
  });

  test('a retry sends the same input under the same id', async () => {
    const { server } = await openTours();
    server.failRoute('POST', '/bookings', new FakeHttpError(503, 'error'));
    await fillBooking('4');

    await pressButton('Request booking');
    await pressButton('Request booking');

    const [first, second] = server.getRequests('POST', '/bookings');
    expect(second.body).toEqual({ ...first.body, id: expect.any(String) });
    expect(second.body.id).toBe(first.body.id);
  });

  test('a second tap during the request sends nothing', async () => {
    const { server } = await openTours();
    server.addRoute('POST', '/bookings', () => new Promise(() => {}));
    await fillBooking('4');

    await pressButton('Request booking');
    await pressButton('Request booking');

    expect(server.getRequests('POST', '/bookings')).toHaveLength(1);
  });

  test('a tour without seats left cannot be booked', async () => {
    const upcomingDates = [{ date: '2027-03-20', seatsLeft: 0 }];

    await openTours({ tours: [buildTour({ upcomingDates })] });

    expect(
      await screen.findByRole('button', { name: 'Fully booked' })
    ).toBeDisabled();
  });

  test('an acceptance appears live, with the operator’s phone', async () => {
    const { server } = await openTours({ bookings: [buildBooking()] });
    await pressButton('My bookings');

    server.tours.bookings = [
      buildBooking({ status: 'accepted', operatorPhone: '+33639980103' }),
    ];
    act(() => server.publishResourceChange('bookings'));

    expect(await screen.findByText('Accepted')).toBeOnTheScreen();
    expect(screen.getByText('Call +33639980103')).toBeOnTheScreen();
  });

  test.each([
    ['Yes, cancel it', 'Cancelled'],
    ['Keep booking', 'Requested'],
  ])('answering %p to Cancel shows %p', async (answer, expectedStatus) => {
    await openTours({ bookings: [buildBooking()] });
    await pressButton('My bookings');

    await pressButton(/^Cancel booking/);
    await pressButton(answer);

    expect(await screen.findByText(expectedStatus)).toBeOnTheScreen();
  });
});

describe('an operator', () => {
  async function openInbox(overrides?) {
    const launch = await openToursAsOperator({
      bookings: [buildBooking(overrides)],
    });
    await pressButton(/^Booking requests/);
    return launch;
  }

  async function openEditor() {
    const launch = await openToursAsOperator();
    await pressButton('Edit tour');
    return launch;
  }

  test('a party larger than the seats left cannot be accepted', async () => {
    await openInbox({ partySize: 18, seatsLeft: 16 });

    expect(screen.getByText(/16 seats left/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /^Accept / })).toBeDisabled();
  });

  test('a refused acceptance gives the reason', async () => {
    const { server } = await openInbox();
    const error = new FakeHttpError(409, 'not_enough_seats');
    server.failRoute('POST', '/bookings/:id/accept', error);

    await pressButton('Accept Emma Walsh');

    expect(await screen.findByText(/aren’t enough seats/)).toBeOnTheScreen();
  });

  test('Decline declines after a question', async () => {
    const { server } = await openInbox();

    await pressButton('Decline Emma Walsh');
    await pressButton('Decline request');

    expect(server.tours.bookings[0].status).toBe('declined');
  });

  test('added and removed dates are saved', async () => {
    const { server } = await openEditor();

    await pressButton('Remove Sat 20 Mar');
    await pressButton('Add a date');
    await fillField('Tour date picker', '2027-04-02T12:00');
    await pressButton('Save tour');

    expect(server.tours.tours[0].dates).toEqual(['2027-03-21', '2027-04-02']);
  });

  test('a tour needs a date', async () => {
    await openEditor();

    await pressButton('Remove Sat 20 Mar');
    await pressButton('Remove Sun 21 Mar');
    await pressButton('Save tour');

    expect(screen.getByText('Add at least one date.')).toBeOnTheScreen();
  });

  test('a refused edit shows the reason and keeps the input', async () => {
    const { server } = await openEditor();
    const error = new FakeHttpError(409, 'seats_below_reserved', 'seats');
    server.failRoute('PUT', '/tours/:id', error);
    await fillField('Seats on each date', '2');

    await pressButton('Save tour');

    expect(screen.getByText(/accepted more people/)).toBeOnTheScreen();
    expect(screen.getByDisplayValue('2')).toBeOnTheScreen();
  });

  test('leaving with edits asks first', async () => {
    await openEditor();
    await fillField('Title', 'Hill villages');

    await pressButton('Back');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });

  test('a withdrawn tour leaves the list', async () => {
    await openToursAsOperator();
    await pressButton(/^Èze/);

    await pressButton('Withdraw tour');
    await pressButton('Withdraw');

    expect(await screen.findByText('No tours on offer')).toBeOnTheScreen();
  });
});

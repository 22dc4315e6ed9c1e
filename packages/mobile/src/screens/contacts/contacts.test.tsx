import { act, screen } from '@testing-library/react-native';
import { Keyboard, TextInput } from 'react-native';
import { buildContact } from '../../../dev/fakes/server/contactRoutes';
import { FakeHttpError } from '../../../dev/fakes/server/FakeRouter';
import { FakeServer } from '../../../dev/fakes/server/FakeServer';
import {
  launchServices,
  restartDevice,
} from '../../../dev/testing/launchServices';
import {
  fillField,
  openTab,
  pressButton,
  renderApp,
  user,
} from '../../../dev/testing/renderApp';
import type { Contact } from '../../domain/contacts';

const UNREACHABLE_CONTACT = buildContact({
  id: 'unreachable',
  isReady: false,
  channels: { push: 'noAddress', sms: 'notConfigured', email: 'noAddress' },
});

function createServer(contacts: Contact[]) {
  const server = new FakeServer();
  server.contacts.items = contacts;
  return server;
}

async function openContacts(contacts: Contact[] = []) {
  const launch = await renderApp({ server: createServer(contacts) });
  await openTab('Contacts');
  return launch;
}

async function startNewContact() {
  const launch = await openContacts();
  await pressButton('Add contact');
  await fillField('Name', 'Daniel Okafor');
  return launch;
}

test('a refused form focuses its first invalid field', async () => {
  await startNewContact();
  const focusInput = jest.mocked(TextInput.prototype.focus).mockClear();

  await pressButton('Save');

  expect(focusInput.mock.contexts[0]).toMatchObject({
    props: { 'aria-label': 'Phone' },
  });
});

test('a saved contact appears in the list', async () => {
  await startNewContact();
  await fillField('E-mail', 'daniel@example.com');

  await pressButton('Save');

  expect(await screen.findByText('Daniel Okafor')).toBeOnTheScreen();
});

test('an edit made after a lost response is saved', async () => {
  const { server } = await startNewContact();
  const restoreRoute = server.failRoute(
    'POST',
    '/contacts',
    new FakeHttpError(504, 'server_error')
  );
  await fillField('E-mail', 'daniel@example.com');
  await pressButton('Save');
  const [firstRequest] = server.getRequests('POST', '/contacts');
  server.contacts.items.push(buildContact(firstRequest.body));
  restoreRoute();

  await fillField('Name', 'Dan Okafor');
  await pressButton('Save');

  expect(server.contacts.items).toMatchObject([{ name: 'Dan Okafor' }]);
});

test('a contact needs a phone or an e-mail', async () => {
  await startNewContact();

  await pressButton('Save');

  expect(screen.getByText(/Enter a phone number or an/)).toBeOnTheScreen();
});

test('a phone number that the server refuses is explained', async () => {
  const { server } = await startNewContact();
  const error = new FakeHttpError(422, 'invalid_phone_number', 'phone');
  server.failRoute('POST', '/contacts', error);
  await fillField('Phone', '123');

  await pressButton('Save');

  expect(screen.getByText(/Enter the full number/)).toBeOnTheScreen();
});

test('an offline save is reported and keeps the input', async () => {
  const { device } = await startNewContact();
  await fillField('Phone', '06 39 98 01 02');
  act(() => device.connectivity.isOnline.set(false));

  await pressButton('Save');

  expect(screen.getByText(/Can’t reach Waykeep/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Daniel Okafor');
});

test('leaving with unsaved input asks first', async () => {
  await startNewContact();

  await pressButton('Back to Contacts');

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

test('a question dismisses the keyboard, which would cover it', async () => {
  await startNewContact();
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');

  await pressButton('Back to Contacts');

  expect(dismissKeyboard).toHaveBeenCalled();
});

test('a switch change is saved', async () => {
  const { server } = await openContacts([buildContact()]);
  await pressButton(/Sofia Rossi/);

  await user.press(screen.getByRole('switch', { name: /Missed check-ins/ }));
  await pressButton('Save');

  expect(server.contacts.items[0]).toMatchObject({
    onPanic: true,
    onTrip: false,
  });
});

test('a confirmed deletion empties the list', async () => {
  await openContacts([buildContact()]);
  await pressButton(/Sofia Rossi/);

  await pressButton('Delete contact');
  await pressButton('Delete');

  expect(await screen.findByText('No contacts yet')).toBeOnTheScreen();
});

test('a cancelled deletion keeps the contact', async () => {
  const { server } = await openContacts([buildContact()]);
  await pressButton(/Sofia Rossi/);

  await pressButton('Delete contact');
  await pressButton('Cancel');

  expect(server.contacts.items).toHaveLength(1);
});

test('an eleventh contact cannot be added', async () => {
  await openContacts(
    Array.from({ length: 10 }, (_, index) => buildContact({ id: `${index}` }))
  );

  expect(
    screen.getByRole('button', { name: 'Your list is full' })
  ).toBeDisabled();
});

test('an unreachable contact is marked with the reason', async () => {
  await openContacts([UNREACHABLE_CONTACT]);

  expect(
    screen.getByText('SMS isn’t available. Add an e-mail address.')
  ).toBeOnTheScreen();
});

test('the home chip counts only contacts whom an SOS reaches', async () => {
  const contacts = [
    buildContact(),
    buildContact({ id: 'without-sos', onPanic: false }),
    UNREACHABLE_CONTACT,
  ];

  await renderApp({ server: createServer(contacts) });

  expect(await screen.findByText('1 contact ready')).toBeOnTheScreen();
});

test('contacts are listed after a restart without a connection', async () => {
  const server = createServer([buildContact()]);
  const device = restartDevice((await launchServices({ server })).device);
  device.connectivity.isOnline.set(false);

  await renderApp({ server, device });
  await openTab('Contacts');

  expect(screen.getByText('Sofia Rossi')).toBeOnTheScreen();
});

test('the first-run setup can be skipped', async () => {
  const server = new FakeServer();
  server.accounts.user.displayName = '';
  await renderApp({ server });
  await fillField('Your name', 'Camille');
  await pressButton('Continue');

  await pressButton('Skip for now');

  expect(await screen.findByText('Where to?')).toBeOnTheScreen();
});

// The steps that the trip and sharing tests have in common.

import type { Page } from '@playwright/test';
import type { Schemas } from '../../packages/mobile/src/services/api/types';
import { pressButton } from './fixtures';
import { createEmailAddress, type Account } from './server';

/** Returns the contact's e-mail address. */
export async function addTripContact(
  { api }: Account,
  contact: Partial<Schemas['ContactCreateRequest']> = {}
): Promise<string> {
  const email = createEmailAddress();
  await api.post('/contacts', { name: 'Sofia Rossi', email, ...contact });
  return email;
}

export async function planTripToLarvotto(page: Page): Promise<void> {
  await pressButton(page, /^Plan trip/);
  await pressButton(page, 'Choose destination');
  await page.getByRole('textbox', { name: 'Where to?' }).fill('Larvotto');
  await page
    .getByRole('button', { name: /Larvotto/ })
    .first()
    .click();
}

export async function chooseTripTime(
  page: Page,
  label: 'Leave' | 'Arrive',
  minutesFromNow: number
): Promise<void> {
  await pressButton(page, new RegExp(`^${label}:`));
  // The picker takes the phone's local time, which the Swedish locale writes as ISO.
  const localTime = await page.evaluate(
    minutes =>
      new Date(Date.now() + minutes * 60_000)
        .toLocaleString('sv')
        .slice(0, 16)
        .replace(' ', 'T'),
    minutesFromNow
  );
  await page.getByLabel(`${label} picker`).fill(localTime);
  await pressButton(page, 'Done');
}

export async function fetchLatestTrip({
  api,
}: Account): Promise<Schemas['TripSummaryResponse']> {
  return (await api.get<Schemas['TripPage']>('/trips')).data.items[0];
}

export const LARVOTTO_BEACH = {
  name: 'Larvotto Beach',
  lat: 43.7462,
  lng: 7.4332,
};

/** Plans a trip that leaves now, without grace, and returns its id. */
export async function createTripOnServer(
  { api }: Account,
  travelMinutes: number,
  fields: Partial<Schemas['TripRequest']> = {}
): Promise<string> {
  const { data: trip } = await api.post<Schemas['TripResponse']>('/trips', {
    origin: { name: 'Place d’Armes', lat: 43.73245, lng: 7.41962 },
    destination: LARVOTTO_BEACH,
    mode: 'drive',
    departAt: new Date(),
    expectedArriveAt: new Date(Date.now() + travelMinutes * 60_000),
    graceMinutes: 0,
    ...fields,
  });
  return trip.id;
}

export async function startTripOnServer(
  account: Account,
  travelMinutes: number
): Promise<void> {
  const tripId = await createTripOnServer(account, travelMinutes);
  await account.api.post(`/trips/${tripId}/start`);
}

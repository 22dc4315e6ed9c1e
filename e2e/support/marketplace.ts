// Drivers, tours and photos for a test's own accounts.

import { randomUUID } from 'node:crypto';
import type { Page } from '@playwright/test';
import { addDays, format } from 'date-fns';
import type { Schemas } from '../../packages/mobile/src/services/api/types';
import { pressButton } from './fixtures';
import { createAccount, type Account } from './server';

export function createUniqueName(prefix: string): string {
  return `${prefix} ${randomUUID().slice(0, 6)}`;
}

export function getFutureDate(dayCount: number): string {
  return format(addDays(new Date(), dayCount), 'yyyy-MM-dd');
}

/** Creates an account with a driver profile, under a name that no other test uses. */
export async function createDriver(
  overrides: Partial<Schemas['DriverProfileRequest']> = {}
) {
  const account = await createAccount('Nora Vidal');
  const { data: driver } = await account.api.put<
    Schemas['DriverDetailResponse']
  >('/me/driver-profile', {
    displayName: createUniqueName('Nora'),
    vehicleType: 'bus',
    seats: 30,
    area: 'Fontvieille',
    ...overrides,
  });
  return { account, driver };
}

export async function createTour(
  operator: Account,
  overrides: Partial<Schemas['TourRequest']> = {}
): Promise<Schemas['TourResponse']> {
  const response = await operator.api.post('/tours', {
    title: createUniqueName('Coast tour'),
    description: '',
    seats: 30,
    priceText: '€45 each',
    dates: [getFutureDate(7)],
    area: 'Menton',
    ...overrides,
  });
  return response.data;
}

/** Starts from the map. */
export async function openDriver(page: Page, name: string): Promise<void> {
  await pressButton(page, 'Drivers');
  await page.getByLabel('Search by name or area').fill(name);
  await pressButton(page, new RegExp(`^${name}`));
}

export async function choosePhoto(page: Page, buffer: Buffer): Promise<void> {
  const chooser = page.waitForEvent('filechooser');
  await pressButton(page, /Add a photo|Change photo/);
  await (
    await chooser
  ).setFiles({ name: 'photo.jpg', mimeType: 'image/jpeg', buffer });
}

/** Returns a 12-megapixel JPEG. */
export async function generatePhoto(page: Page): Promise<Buffer> {
  const dataUrl = await page.evaluate(() => {
    const canvas = document.createElement('canvas');
    canvas.width = 4000;
    canvas.height = 3000;
    const context = canvas.getContext('2d')!;
    context.fillStyle = 'lightsteelblue';
    context.fillRect(0, 0, canvas.width, canvas.height);
    context.fillStyle = 'darkslateblue';
    context.arc(2000, 1200, 600, 0, 2 * Math.PI);
    context.arc(2000, 3100, 1200, 0, 2 * Math.PI);
    context.fill();
    return canvas.toDataURL('image/jpeg');
  });
  return Buffer.from(dataUrl.split(',')[1], 'base64');
}

// Contacts, permissions and the SOS button, for arranging a test.

import { randomInt } from 'node:crypto';
import type { Page } from '@playwright/test';
import type { Schemas } from '../../packages/mobile/src/services/api/types';
import { expect } from './fixtures';
import { createEmailAddress, type Account } from './server';

/** The contact has a Monaco mobile number and an e-mail address of its own. */
export async function createContact(
  { api }: Account,
  fields: Partial<Schemas['ContactCreateRequest']> = {}
): Promise<{ id: string; phone: string; email: string }> {
  const { data } = await api.post('/contacts', {
    name: 'Sofia Rossi',
    phone: `+3776${randomInt(10_000_000, 100_000_000)}`,
    email: createEmailAddress(),
    ...fields,
  });
  return data;
}

export async function holdSos(page: Page): Promise<void> {
  await page.getByRole('button', { name: 'SOS', exact: true }).hover();
  await page.mouse.down();
  await expect(page.getByRole('button', { name: 'I’m safe' })).toBeVisible();
  await page.mouse.up();
}

export async function setPermissionStatus(
  page: Page,
  ...nameAndStatus: Parameters<
    typeof window.simulator.device.permissions.setStatus
  >
): Promise<void> {
  await page.evaluate(async ([name, status]) => {
    const { device, services } = window.simulator;
    device.permissions.setStatus(name, status);
    await services.systemStatus.refreshPermissions();
  }, nameAndStatus);
}

// The real API and the dev inbox, for arranging and checking a test.

import { randomUUID } from 'node:crypto';
import { expect } from '@playwright/test';
import axios, { type AxiosInstance } from 'axios';
import type { Schemas } from '../../packages/mobile/src/services/api/types';
import { API_URL, INBOX_URL } from './environment';

export interface Account {
  token: string;
  user: Schemas['UserResponse'];
  /** Signed in as this account; paths are relative to /api. */
  api: AxiosInstance;
}

export interface InboxMessage {
  channel: 'email' | 'sms' | 'push';
  to: string;
  subject: string;
  body: string;
}

export function createEmailAddress(): string {
  return `${randomUUID().slice(0, 8)}@example.com`;
}

export async function readInbox(to: string): Promise<InboxMessage[]> {
  const { data } = await axios.get<{ items: InboxMessage[] }>(
    `${INBOX_URL}/messages`,
    { proxy: false }
  );
  return data.items.filter(message => message.to === to);
}

/** Returns the newest message to `to` whose subject or body matches `pattern`. */
export async function waitForMessage(
  to: string,
  pattern: RegExp
): Promise<InboxMessage> {
  const findMessage = async () =>
    (await readInbox(to)).findLast(({ subject, body }) =>
      pattern.test(`${subject}\n${body}`)
    );
  await expect.poll(findMessage).toBeDefined();
  return (await findMessage())!;
}

export async function readSignInCode(email: string): Promise<string> {
  return (await waitForMessage(email, /^\d{6} /)).subject.slice(0, 6);
}

const accountsByEmail = new Map<string, Account>();

/** Signs in once per address and run, since codes are rate-limited. */
export async function signInAccount(email: string): Promise<Account> {
  const knownAccount = accountsByEmail.get(email);
  if (knownAccount) return knownAccount;
  const api = axios.create({ baseURL: `${API_URL}/api`, proxy: false });
  await api.post('/auth/codes', { email });
  const { data } = await api.post<Schemas['SignInResponse']>('/auth/sessions', {
    email,
    code: await readSignInCode(email),
  });
  api.defaults.headers.Authorization = `Bearer ${data.token}`;
  const account = { ...data, api };
  accountsByEmail.set(email, account);
  return account;
}

export async function createAccount(
  displayName = 'Camille Laurent'
): Promise<Account> {
  const account = await signInAccount(createEmailAddress());
  const { data: user } = await account.api.patch('/me', {
    displayName,
    phone: '+33639980150',
  });
  return { ...account, user };
}

/** Sets the clock of the API and the workers to the real time plus an offset. */
export async function setServerClockOffset(
  offsetSeconds: number
): Promise<void> {
  await axios.put(`${API_URL}/dev/clock`, { offsetSeconds }, { proxy: false });
}

export async function waitForServer(): Promise<void> {
  await expect(async () => {
    await setServerClockOffset(0);
    await readInbox('');
  }).toPass({ timeout: 120_000 });
}

// The controls of the simulated phone, for the panel and for end-to-end tests.

import axios from 'axios';
import {
  createAuthSession,
  requestSignInCode,
} from '../../src/services/api/accounts';
import type { AppServices } from '../../src/stores/createAppServices';
import type { FakeDevice } from '../fakes/createFakeDevice';
import { INBOX_URL } from '../preview/addresses';
import { hasTrafficData } from '../preview/trafficData';
import { MovementSimulator } from './MovementSimulator';

export type Simulator = ReturnType<typeof createSimulator>;

interface InboxMessage {
  to: string;
  subject: string;
}

export function createSimulator(device: FakeDevice, services: AppServices) {
  /** Signs in as any user does, reading the code from the dev inbox. */
  async function signIn(email: string): Promise<void> {
    await requestSignInCode(services.http, email);
    const { data } = await axios.get<{ items: InboxMessage[] }>(
      `${INBOX_URL}/messages`
    );
    const code = data.items
      .findLast(
        message => message.to === email && /^\d{6} /.test(message.subject)
      )
      ?.subject.slice(0, 6);
    const authSession = await createAuthSession(services.http, {
      email,
      code: code ?? '',
    });
    await services.session.endSession();
    // The signed-in screens unmount before the next account's appear.
    await new Promise(resolve => setTimeout(resolve));
    await services.session.startSession(authSession);
  }

  return {
    device,
    services,
    signIn,
    hasTrafficData,
    movement: new MovementSimulator(device.locationProvider),
  };
}

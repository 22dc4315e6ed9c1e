// Keeps dialogs from covering the SOS screen, and above all the countdown's Cancel.

import type { StoreApi } from 'zustand/vanilla';
import type { CoreServices } from './coreServices';
import type { PanicState } from './panic';

export function enforcePanicPriority(
  { feedback, screenRequests }: CoreServices,
  panicStore: StoreApi<PanicState>
): void {
  screenRequests.store.subscribe(({ request }) => {
    if (request?.screen === 'PanicActive') feedback.cancelDialog();
  });
  panicStore.subscribe(({ countdownEndsAtMs }) =>
    feedback.setDialogsBlocked(countdownEndsAtMs !== null)
  );
}

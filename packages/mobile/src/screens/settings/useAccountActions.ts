import { useServices } from '../../context/ServicesContext';
import { useAction } from '../../hooks/useAction';
import { useUser } from '../../hooks/useSession';
import {
  deleteAuthSession,
  deleteOtherAuthSessions,
  deleteUser,
} from '../../services/api/accounts';

export function useSignOut() {
  const { feedback, http, offlineQueue, session, tracking } = useServices();

  function getConsequences(): string {
    const { panic, trip, share } = tracking.store.getState().demands;
    return [
      'SOS and hazard warnings won’t work on this phone until you sign in again.',
      (panic || trip || share) &&
        'Your SOS, trip or share stays open, but your location stops updating and you can’t check in.',
      offlineQueue.getPendingWrites().length > 0 &&
        'Anything that hasn’t been sent yet waits until you sign in here again.',
    ]
      .filter(Boolean)
      .join(' ');
  }

  return useAction(async () => {
    const isConfirmed = await feedback.askConfirmation({
      title: 'Sign out?',
      message: getConsequences(),
      confirmLabel: 'Sign out of this phone',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    const isRevoked = await deleteAuthSession(http).then(
      () => true,
      () => false
    );
    await session.endSession();
    if (!isRevoked) {
      feedback.showToast(
        'neutral',
        'Signed out on this phone. Waykeep couldn’t be reached, so use “Sign out other phones” later to finish.'
      );
    }
  });
}

export function useSignOutOtherPhones() {
  const { feedback, http } = useServices();
  return useAction(async () => {
    const isConfirmed = await feedback.askConfirmation({
      title: 'Sign out other phones?',
      message:
        'You stay signed in here. Every other phone is signed out at once.',
      confirmLabel: 'Sign them out',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await deleteOtherAuthSessions(http);
    feedback.showToast('success', 'Your other phones are signed out.');
  });
}

export function useDeleteAccount() {
  const { feedback, http, offlineQueue, session } = useServices();
  const { id } = useUser();
  return useAction(async () => {
    const isConfirmed = await feedback.askConfirmation({
      title: 'Delete your account for good?',
      message: 'This can’t be undone.',
      confirmLabel: 'Delete for good',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await deleteUser(http);
    await session.endSession();
    await offlineQueue.removeWrites(write => write.userId === id);
    feedback.showToast('success', 'Your account has been deleted.');
  });
}

import { useServices } from '../../context/ServicesContext';
import { formatList } from '../../domain/formatting';
import { useAction } from '../../hooks/useAction';
import { useUser } from '../../hooks/useSession';
import {
  deleteAuthSession,
  deleteOtherAuthSessions,
  deleteUser,
} from '../../services/api/accounts';

export function useSignOut() {
  const { feedback, http, offlineQueue, session, tracking } = useServices();
  const { id } = useUser();

  function getConsequences(): string {
    const { panic, trip, share } = tracking.store.getState().demands;
    const unsentWrites = offlineQueue
      .getPendingWrites()
      .filter(write => write.lane !== 'location');
    const unsentDescriptions = [
      ...new Set(
        unsentWrites.map(write => write.description.replace(/^Your/, 'your'))
      ),
    ];
    return [
      'SOS and hazard warnings won’t work on this phone until you sign in again.',
      (panic || trip || share) &&
        'Your SOS, trip or share stays open, but your location stops updating and you can’t check in.',
      unsentDescriptions.length > 0 &&
        `Not sent yet, and lost if you sign out: ${formatList(unsentDescriptions)}.`,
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
    // An SOS or a Start replayed at a sign-in days later would be a false alarm.
    await offlineQueue.discardAccountWrites(id);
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
    await offlineQueue.discardAccountWrites(id);
    feedback.showToast('success', 'Your account has been deleted.');
  });
}

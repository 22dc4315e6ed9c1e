import { useStore } from 'zustand';
import { useServices } from '../context/ServicesContext';
import type { PermissionName } from '../services/device/system';

export const PERMISSION_EXPLANATIONS: Record<
  PermissionName,
  { title: string; message: string }
> = {
  location: {
    title: 'Allow your location',
    message:
      'Hazard warnings, navigation, trips and sharing need your location. Contacts see it only during a trip alert, a share or an SOS.',
  },
  backgroundLocation: {
    title: 'Allow location “Always”',
    message:
      'This keeps your location current while your phone is locked. Without it, a check-in alert uses the last point that was sent.',
  },
  notifications: {
    title: 'Allow notifications',
    message:
      'Waykeep asks “Are you safe?” before it alerts your contacts, and warns you of hazards while your phone is locked.',
  },
};

export function usePermission(name: PermissionName) {
  const { systemStatus, feedback, device } = useServices();
  const status = useStore(systemStatus.store, state => state.permissions[name]);

  /** Explains the permission, then requests it. Resolves with whether it is granted. */
  async function ensurePermission(): Promise<boolean> {
    const currentStatus = systemStatus.store.getState().permissions[name];
    if (currentStatus === 'granted') return true;
    const isAccepted = await feedback.askConfirmation({
      ...PERMISSION_EXPLANATIONS[name],
      confirmLabel: currentStatus === 'blocked' ? 'Open settings' : 'Continue',
      cancelLabel: 'Not now',
    });
    if (!isAccepted) return false;
    if (currentStatus === 'blocked') {
      await device.permissions.openSystemSettings();
      return false;
    }
    return (await systemStatus.requestPermission(name)) === 'granted';
  }

  return { status, isGranted: status === 'granted', ensurePermission };
}

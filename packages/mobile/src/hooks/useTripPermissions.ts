import { usePermission } from './usePermission';

/**
 * Returns a function that asks for what a trip needs, and resolves with whether
 * it can start. Only location is required.
 */
export function useTripPermissions(): () => Promise<boolean> {
  const location = usePermission('location');
  const optionalPermissions = [
    usePermission('notifications'),
    usePermission('backgroundLocation'),
  ];
  return async () => {
    if (!(await location.ensurePermission())) return false;
    for (const { status, ensurePermission } of optionalPermissions) {
      if (status === 'requestable') await ensurePermission();
    }
    return true;
  };
}

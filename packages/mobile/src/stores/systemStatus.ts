// Connectivity, foreground state and permissions, as the system reports them.

import { createStore } from 'zustand/vanilla';
import type { Device } from '../services/device/device';
import type {
  PermissionName,
  PermissionStatus,
} from '../services/device/system';

export interface SystemStatusState {
  isOnline: boolean;
  isForeground: boolean;
  permissions: Record<PermissionName, PermissionStatus>;
}

export type SystemStatus = Awaited<ReturnType<typeof loadSystemStatus>>;

export async function loadSystemStatus(device: Device) {
  async function checkPermissions() {
    const [location, backgroundLocation, notifications] = await Promise.all([
      device.permissions.checkPermission('location'),
      device.permissions.checkPermission('backgroundLocation'),
      device.permissions.checkPermission('notifications'),
    ]);
    return { location, backgroundLocation, notifications };
  }

  const permissions = await checkPermissions();
  const store = createStore<SystemStatusState>(() => ({
    isOnline: true,
    isForeground: false,
    permissions,
  }));

  async function refreshPermissions(): Promise<void> {
    store.setState({ permissions: await checkPermissions() });
  }

  async function requestPermission(
    name: PermissionName
  ): Promise<PermissionStatus> {
    const status = await device.permissions.requestPermission(name);
    // Android reports `blocked` only as the result of a request.
    store.setState({
      permissions: { ...(await checkPermissions()), [name]: status },
    });
    return status;
  }

  device.connectivity.watchConnectivity(isOnline =>
    store.setState({ isOnline })
  );
  device.appLifecycle.watchForeground(isForeground => {
    store.setState({ isForeground });
    if (isForeground) void refreshPermissions();
  });

  return { store, refreshPermissions, requestPermission };
}

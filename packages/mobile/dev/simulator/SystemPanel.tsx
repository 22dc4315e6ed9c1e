// Connectivity, GPS reception, foreground state and permissions.

import type {
  PermissionName,
  PermissionStatus,
} from '../../src/services/device/system';
import type { Simulator } from './createSimulator';
import { ToggleControl } from './ToggleControl';
import { useObservable } from './useObservable';

const PERMISSION_LABELS: [PermissionName, string][] = [
  ['location', 'Location'],
  ['backgroundLocation', 'Always'],
  ['notifications', 'Notifications'],
];

export function SystemPanel({
  simulator: { device, movement, hasTrafficData },
}: {
  simulator: Simulator;
}) {
  const statuses = useObservable(device.permissions.statuses);
  return (
    <section>
      <h2>Phone</h2>
      <ToggleControl label="Online" flag={device.connectivity.isOnline} />
      <ToggleControl label="GPS signal" flag={movement.hasSignal} />
      <ToggleControl label="Traffic legend" flag={hasTrafficData} />
      <ToggleControl
        label="In the foreground"
        flag={device.appLifecycle.isForeground}
      />
      {PERMISSION_LABELS.map(([name, label]) => (
        <label key={name}>
          {label}
          <select
            value={statuses[name]}
            onChange={event =>
              device.permissions.setStatus(
                name,
                event.target.value as PermissionStatus
              )
            }
          >
            <option>granted</option>
            <option>requestable</option>
            <option>blocked</option>
          </select>
        </label>
      ))}
    </section>
  );
}

// The fake phone's speech, vibrations, opened URLs and notifications.

import type { NotificationActionId } from '../../src/services/device/output';
import type { OutputLog } from '../fakes/output';
import type { Simulator } from './createSimulator';
import { useObservable } from './useObservable';

const VISIBLE_ENTRY_COUNT = 3;

const ACTIONS_BY_CATEGORY: Record<string, [NotificationActionId, string][]> = {
  checkIn: [
    ['checkIn', 'Check in'],
    ['extend', 'Extend'],
  ],
  departure: [['startTrip', 'Start']],
  none: [['open', 'Open']],
};

function LogLine({
  label,
  log,
}: {
  label: string;
  log: Pick<OutputLog<string>, 'get' | 'subscribe'>;
}) {
  const entries = useObservable(log);
  return (
    <p>
      <b>
        {label} ({entries.length})
      </b>{' '}
      {entries.slice(-VISIBLE_ENTRY_COUNT).join(' · ')}
    </p>
  );
}

export function OutputPanel({
  simulator: { device },
}: {
  simulator: Simulator;
}) {
  const notifications = useObservable(device.notifications.shownNotifications);
  const taskDescription = useObservable(device.backgroundTask.description);
  return (
    <section>
      <h2>Output</h2>
      <LogLine label="Speech" log={device.speech.spokenTexts} />
      <LogLine label="Vibration" log={device.vibration.patterns} />
      <LogLine label="Opened" log={device.externalApps.openedUrls} />
      <LogLine label="Copied" log={device.clipboard.copiedTexts} />
      <p>
        <b>Background service</b> {taskDescription ?? 'stopped'}
      </p>
      {notifications.map(notification => (
        <p key={notification.id} className="notification">
          <b>{notification.title}</b> {notification.body}{' '}
          {ACTIONS_BY_CATEGORY[notification.category ?? 'none'].map(
            ([actionId, label]) => (
              <button
                key={actionId}
                onClick={() =>
                  void device.notifications.pressAction(notification, actionId)
                }
              >
                {label}
              </button>
            )
          )}
        </p>
      ))}
    </section>
  );
}

import type {
  LocalNotification,
  NotificationActionHandler,
  NotificationActionId,
  Notifications,
  Speech,
  Vibration,
  VibrationPattern,
} from '../../src/services/device/output';
import type { Unsubscribe } from '../../src/services/emitter';
import { ObservableValue } from './ObservableValue';

/** What a fake was asked to do, oldest first. */
export class OutputLog<Entry> extends ObservableValue<Entry[]> {
  constructor() {
    super([]);
  }

  append(entry: Entry): void {
    this.set([...this.get(), entry]);
  }
}

const SPEECH_MS_PER_CHARACTER = 50;

export class FakeSpeech implements Speech {
  readonly spokenTexts = new OutputLog<string>();
  private finishSpeaking = () => {};

  speak(text: string): Promise<void> {
    this.spokenTexts.append(text);
    return new Promise(resolve => {
      this.finishSpeaking = resolve;
      setTimeout(resolve, text.length * SPEECH_MS_PER_CHARACTER);
    });
  }

  stopSpeaking(): void {
    this.finishSpeaking();
  }
}

export class FakeVibration implements Vibration {
  readonly patterns = new OutputLog<VibrationPattern>();

  vibrate(pattern: VibrationPattern): void {
    this.patterns.append(pattern);
  }
}

// Longer delays overflow setTimeout, which then fires at once.
const MAX_TIMEOUT_MS = 2 ** 31 - 1;

export class FakeNotifications implements Notifications {
  readonly shownNotifications = new ObservableValue<LocalNotification[]>([]);
  private readonly timersById = new Map<
    string,
    ReturnType<typeof setTimeout>
  >();
  private readonly handlers = new Set<NotificationActionHandler>();

  async showNotification(notification: LocalNotification): Promise<void> {
    this.removeNotification(notification.id);
    this.shownNotifications.set([
      ...this.shownNotifications.get(),
      notification,
    ]);
  }

  async scheduleNotification(
    notification: LocalNotification,
    timestampMs: number
  ): Promise<void> {
    this.removeNotification(notification.id);
    const delayMs = Math.min(timestampMs - Date.now(), MAX_TIMEOUT_MS);
    this.timersById.set(
      notification.id,
      setTimeout(() => void this.showNotification(notification), delayMs)
    );
  }

  async cancelNotification(id: string): Promise<void> {
    this.removeNotification(id);
  }

  watchActions(handler: NotificationActionHandler): Unsubscribe {
    this.handlers.add(handler);
    return () => this.handlers.delete(handler);
  }

  async pressAction(
    { id, data = {} }: LocalNotification,
    actionId: NotificationActionId
  ): Promise<void> {
    this.removeNotification(id);
    await Promise.all(
      [...this.handlers].map(handler =>
        handler({ notificationId: id, actionId, data })
      )
    );
  }

  private removeNotification(id: string): void {
    clearTimeout(this.timersById.get(id));
    this.shownNotifications.set(
      this.shownNotifications.get().filter(other => other.id !== id)
    );
  }
}

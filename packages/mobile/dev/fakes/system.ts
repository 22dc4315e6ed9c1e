import type {
  PhotoPicker,
  PickedPhoto,
} from '../../src/services/device/pickers';
import type {
  AppLifecycle,
  BackgroundTask,
  Clipboard,
  Connectivity,
  ExternalApps,
  PermissionName,
  Permissions,
  PermissionStatus,
  ScreenLock,
} from '../../src/services/device/system';
import type { Unsubscribe } from '../../src/services/emitter';
import { ObservableValue } from './ObservableValue';
import { OutputLog } from './output';

export class FakeConnectivity implements Connectivity {
  readonly isOnline = new ObservableValue(true);

  watchConnectivity(onChange: (isOnline: boolean) => void): Unsubscribe {
    return this.isOnline.watch(onChange);
  }
}

export class FakeAppLifecycle implements AppLifecycle {
  readonly isForeground = new ObservableValue(true);

  watchForeground(onChange: (isForeground: boolean) => void): Unsubscribe {
    return this.isForeground.watch(onChange);
  }
}

/** The user grants every request that is not blocked. */
export class FakePermissions implements Permissions {
  readonly statuses = new ObservableValue<
    Record<PermissionName, PermissionStatus>
  >({
    location: 'granted',
    backgroundLocation: 'granted',
    notifications: 'granted',
  });

  constructor(
    private readonly appLifecycle: FakeAppLifecycle,
    private readonly externalApps: FakeExternalApps
  ) {}

  async checkPermission(name: PermissionName): Promise<PermissionStatus> {
    return this.statuses.get()[name];
  }

  async requestPermission(name: PermissionName): Promise<PermissionStatus> {
    if (this.statuses.get()[name] === 'requestable')
      this.setStatus(name, 'granted');
    return this.checkPermission(name);
  }

  openSystemSettings(): Promise<void> {
    return this.externalApps.openUrl('app-settings:');
  }

  /** As in the system settings, after which the app returns to the foreground. */
  setStatus(name: PermissionName, status: PermissionStatus): void {
    this.statuses.set({ ...this.statuses.get(), [name]: status });
    this.appLifecycle.isForeground.set(true);
  }
}

export class FakeBackgroundTask implements BackgroundTask {
  /** Null while the task is stopped. */
  readonly description = new ObservableValue<string | null>(null);

  async startTask(description: string): Promise<void> {
    this.description.set(description);
  }

  async stopTask(): Promise<void> {
    this.description.set(null);
  }
}

export class FakeScreenLock implements ScreenLock {
  isKeptAwake = false;

  setKeepAwake(shouldKeepAwake: boolean): void {
    this.isKeptAwake = shouldKeepAwake;
  }
}

export class FakeClipboard implements Clipboard {
  readonly copiedTexts = new OutputLog<string>();

  copyText(text: string): void {
    this.copiedTexts.append(text);
  }
}

export class FakeExternalApps implements ExternalApps {
  readonly openedUrls = new OutputLog<string>();

  callPhoneNumber(phoneNumber: string): Promise<void> {
    return this.openUrl(`tel:${phoneNumber}`);
  }

  composeSms(phoneNumber: string, body: string): Promise<void> {
    return this.openUrl(`sms:${phoneNumber}?body=${body}`);
  }

  async openUrl(url: string): Promise<void> {
    this.openedUrls.append(url);
  }
}

export class FakePhotoPicker implements PhotoPicker {
  nextPhoto: PickedPhoto | null = null;

  async pickPhoto(): Promise<PickedPhoto | null> {
    return this.nextPhoto;
  }
}

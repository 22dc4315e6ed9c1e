// Runs Notifee's real JavaScript, with its validation, against a mocked native module.

import { setUpNativePlatform, type PlatformName } from './nativePlatform';

export function setUpNotifee(platform: PlatformName) {
  const createMethod = (result?: unknown) =>
    jest.fn().mockResolvedValue(result);
  const notifeeModule = {
    ANDROID_API_LEVEL: 35,
    cancelAllNotificationsWithIds: createMethod(),
    cancelDisplayedNotification: createMethod(),
    cancelNotification: createMethod(),
    cancelTriggerNotification: createMethod(),
    createChannels: createMethod(),
    createTriggerNotification: createMethod(),
    displayNotification: createMethod(),
    getInitialNotification: createMethod(null),
    getNotificationSettings: createMethod({
      authorizationStatus: 1,
      android: { alarm: 1 },
      ios: {},
    }),
    setNotificationCategories: createMethod(),
  };
  const { reactNative, emitNativeEvent } = setUpNativePlatform(platform, {
    NotifeeApiModule: notifeeModule,
  });
  const registerTask = jest
    .spyOn(reactNative.AppRegistry, 'registerHeadlessTask')
    .mockImplementation();

  /** Delivers `event` as Android does while the app is in the background. */
  function runHeadlessTask(event: object): Promise<void> {
    const registration = registerTask.mock.calls.find(
      ([name]) => name === 'app.notifee.notification-event'
    );
    if (!registration) throw new Error('Notifee registered no headless task');
    return registration[1]()(event);
  }

  return { notifeeModule, emitNativeEvent, runHeadlessTask };
}

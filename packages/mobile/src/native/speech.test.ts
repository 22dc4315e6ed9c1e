import {
  setUpNativePlatform,
  type PlatformName,
} from '../../dev/testing/nativePlatform';

function setUp(platform: PlatformName) {
  const engine = {
    addListener: jest.fn(),
    getInitStatus: jest.fn().mockResolvedValue('success'),
    setDefaultLanguage: jest.fn().mockResolvedValue('success'),
    setDucking: jest.fn().mockResolvedValue('success'),
    speak: jest.fn().mockResolvedValue('1534'),
    stop: jest.fn().mockResolvedValue(true),
  };
  const { emitNativeEvent, reactNative } = setUpNativePlatform(platform, {
    TextToSpeech: engine,
  });
  const { nativeSpeech } = jest.requireActual('./speech');

  async function startSpeaking() {
    const onEnd = jest.fn();
    void nativeSpeech.speak('Pothole ahead').then(onEnd);
    await jest.advanceTimersByTimeAsync(0);
    return onEnd;
  }
  return { engine, emitNativeEvent, reactNative, nativeSpeech, startSpeaking };
}

test('stays pending while the text is being spoken', async () => {
  const { engine, startSpeaking } = setUp('ios');

  const onEnd = await startSpeaking();

  expect(engine.speak).toHaveBeenCalledWith('Pothole ahead', {});
  expect(onEnd).not.toHaveBeenCalled();
});

test.each(['tts-finish', 'tts-cancel', 'tts-error'])(
  'resolves on %s',
  async eventName => {
    const { emitNativeEvent, startSpeaking } = setUp('android');
    const onEnd = await startSpeaking();

    emitNativeEvent(eventName, { utteranceId: '1534' });
    await jest.advanceTimersByTimeAsync(0);

    expect(onEnd).toHaveBeenCalled();
  }
);

test('does not listen on iOS for the error event that it lacks', async () => {
  const { reactNative, startSpeaking } = setUp('ios');

  await startSpeaking();

  expect(reactNative.DeviceEventEmitter.listenerCount('tts-finish')).toBe(1);
  expect(reactNative.DeviceEventEmitter.listenerCount('tts-error')).toBe(0);
});

test('resolves and removes its listeners when no end event arrives', async () => {
  const { reactNative, startSpeaking } = setUp('ios');
  const onEnd = await startSpeaking();

  await jest.runAllTimersAsync();

  expect(onEnd).toHaveBeenCalled();
  expect(reactNative.DeviceEventEmitter.listenerCount('tts-finish')).toBe(0);
});

test('speaks without ducking when Android refuses audio focus', async () => {
  const { engine, startSpeaking } = setUp('android');
  engine.speak.mockRejectedValueOnce(
    new Error('Android AudioManager error, failed to request audio focus')
  );

  await startSpeaking();

  expect(engine.setDucking.mock.calls).toEqual([[true], [false]]);
  expect(engine.speak).toHaveBeenCalledTimes(2);
});

test('resolves on a phone without a speech engine', async () => {
  const { engine, startSpeaking } = setUp('android');
  engine.getInitStatus.mockRejectedValue({ code: 'no_engine' });

  expect(await startSpeaking()).toHaveBeenCalled();
});

test('passes iOS the boolean that stop requires', () => {
  const { engine, nativeSpeech } = setUp('ios');

  nativeSpeech.stopSpeaking();

  expect(engine.stop).toHaveBeenCalledWith(false);
});

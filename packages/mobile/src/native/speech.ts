// Speech on react-native-tts. VoiceQueue speaks one utterance at a time, so
// any end event belongs to the current utterance.

import { Platform } from 'react-native';
import Tts from 'react-native-tts';
import type { Speech } from '../services/device/output';

// iOS throws on a listener for `tts-error`, which it does not support.
const END_EVENT_NAMES =
  Platform.OS === 'android'
    ? ['tts-finish', 'tts-cancel', 'tts-error']
    : ['tts-finish', 'tts-cancel'];

// An interruption, such as a phone call, can end an utterance without an event.
const UTTERANCE_TIMEOUT_MS = 20_000;

/** Announcements are English. An English phone keeps its regional voice. */
async function selectEnglishVoice(): Promise<void> {
  if (Intl.DateTimeFormat().resolvedOptions().locale.startsWith('en')) return;
  // Without an English voice, the default voice is better than silence.
  await Tts.setDefaultLanguage('en-US').catch(() => undefined);
}

async function startUtterance(text: string): Promise<void> {
  await Tts.getInitStatus();
  await selectEnglishVoice();
  try {
    // Lowers other audio. On iOS it also overrides the silent switch.
    await Tts.setDucking(true);
    await Tts.speak(text);
  } catch {
    // Android can refuse audio focus, which only ducking requests.
    await Tts.setDucking(false);
    await Tts.speak(text);
  }
}

export const nativeSpeech: Speech = {
  speak(text) {
    return new Promise(resolve => {
      const timeout = setTimeout(finishUtterance, UTTERANCE_TIMEOUT_MS);
      // The library's removeEventListener calls a method that no longer exists.
      const subscriptions = END_EVENT_NAMES.map(name =>
        Tts.addListener(name, finishUtterance)
      );

      function finishUtterance(): void {
        clearTimeout(timeout);
        subscriptions.forEach(subscription => subscription.remove());
        resolve();
      }

      startUtterance(text).catch(finishUtterance);
    });
  },

  stopSpeaking() {
    // Android rejects while its engine is not ready, when nothing is speaking.
    Tts.stop(false).catch(() => undefined);
  },
};

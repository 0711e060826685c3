import { createDeviceSpeech } from '../../src/services/speech/deviceSpeech';
import { listLocalVoices } from '../../src/services/speech/localVoices';
import type { Speech } from '../../src/services/speech/Speech';
import { createSilentSpeech } from './silentSpeech';

/** The browser's own voice once it is known to have one, and a stand-in until then, so nothing waits. */
export function createPreviewSpeech(): Speech {
  const real = createDeviceSpeech();
  const silent = createSilentSpeech();
  let hasVoice = false;

  async function lookForVoice(): Promise<void> {
    if ((await listLocalVoices()).length > 0) hasVoice = true;
  }

  function stop(): void {
    real.stop();
    silent.stop();
  }

  // expo-speech keeps one `voiceschanged` handler, so of two listings in wait only the later one hears back.
  globalThis.speechSynthesis?.addEventListener('voiceschanged', lookForVoice);
  void lookForVoice();

  return {
    speak(text, options) {
      stop();
      (hasVoice ? real : silent).speak(text, options);
    },
    stop,
  };
}

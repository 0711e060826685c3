import { speakingTimeMs } from '../../src/services/speech/speakingTime';
import type { Speech } from '../../src/services/speech/Speech';

/** Says nothing, for as long as a voice would take. */
export function createSilentSpeech(): Speech {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const stop = (): void => clearTimeout(timer);

  return {
    speak(text, { rate, onDone }) {
      stop();
      timer = setTimeout(onDone, speakingTimeMs(text, rate));
    },
    stop,
  };
}

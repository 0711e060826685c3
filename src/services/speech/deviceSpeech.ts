import * as Engine from 'expo-speech';

import { applyAudioMode } from '../audioMode';
import { listLocalVoices } from './localVoices';
import { speakingTimeMs } from './speakingTime';
import type { SpeakOptions, Speech } from './Speech';

/** The engine can fail without any callback, as it always does on iOS, so silence this long is an error. */
const PATIENCE_MS = 4000;
/** How many times its estimated length an utterance may last. Digits take far longer than letters. */
const OVERRUN = 3;

interface Utterance extends SpeakOptions {
  text: string;
}

const silenceEngine = (): Promise<void> => Engine.stop().catch(() => {});

export function createDeviceSpeech(): Speech {
  /** The one utterance whose callbacks count: the engine also reports on those that it was told to stop. */
  let current: Utterance | undefined;
  let watchdog: ReturnType<typeof setTimeout> | undefined;
  // Listing now also starts Android's engine, so that the first stimulus does not wait for it.
  let listing = applyAudioMode().then(listLocalVoices);
  /** Android lists voices that are not downloaded, so one that fails to start gives way to the next. */
  let failedStarts = 0;

  function stop(): void {
    if (!current) return;
    forget();
    void silenceEngine();
  }

  function forget(): void {
    current = undefined;
    clearTimeout(watchdog);
  }

  function watch(onTimeout: () => void, ms: number): void {
    clearTimeout(watchdog);
    watchdog = setTimeout(onTimeout, ms);
  }

  function fail(utterance: Utterance): void {
    if (current !== utterance) return;
    stop();
    utterance.onError();
  }

  async function chooseVoice(): Promise<Engine.Voice | undefined> {
    // The clinician may have installed a voice since.
    if ((await listing).length === 0) listing = listLocalVoices();
    const voices = await listing;
    return voices[failedStarts % voices.length];
  }

  async function say(utterance: Utterance): Promise<void> {
    watch(() => fail(utterance), PATIENCE_MS);
    // The engine queues, so whatever it is still saying has to be stopped first.
    const [voice] = await Promise.all([chooseVoice(), silenceEngine()]);
    if (current !== utterance) return;
    if (!voice) return fail(utterance);

    const { text, rate } = utterance;
    let started = false;
    const onError = (): void => {
      if (current === utterance && !started) failedStarts += 1;
      fail(utterance);
    };
    watch(onError, PATIENCE_MS);
    Engine.speak(text, {
      // Left out, these would be the last rate and the system's voice, which may be a network one.
      rate,
      voice: voice.identifier,
      language: voice.language,
      onStart() {
        started = true;
        if (current === utterance) watch(onError, PATIENCE_MS + OVERRUN * speakingTimeMs(text, rate));
        else if (!current) void silenceEngine();
      },
      onDone() {
        if (current !== utterance) return;
        forget();
        utterance.onDone();
      },
      // A stop that we did not ask for: the client has not heard it all.
      onStopped: onError,
      onError,
    });
  }

  return {
    speak(text, options) {
      const utterance = { ...options, text };
      current = utterance;
      say(utterance).catch(() => fail(utterance));
    },
    stop,
  };
}

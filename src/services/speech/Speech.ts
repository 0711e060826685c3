export interface SpeakOptions {
  /** 1 is the voice's normal speed. */
  rate: number;
  onDone: () => void;
  onError: () => void;
}

/**
 * Reads text aloud with an on-device voice, never a network one. Each `speak` replaces the one before and
 * ends in exactly one later callback, unless it is stopped or replaced first, and then in none.
 */
export interface Speech {
  speak(text: string, options: SpeakOptions): void;
  stop(): void;
}

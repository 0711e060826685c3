import type { Speech } from '../../src/services/speech/Speech';

/** How long a stalled voice takes to be given up on. */
export const STALL_MS = 20_000;

/**
 * A voice that records what it is asked to say. Two manners break the interface's promise: `twice` calls
 * back more than once, and `late` calls back even after it was stopped.
 */
export class RecordingSpeech implements Speech {
  manner: 'works' | 'fails' | 'stalls' | 'twice' | 'late' = 'works';
  msPerCharacter = 60;
  utterances = [];
  speaking = false;
  private cancel = () => {};

  constructor(private readonly clock) {}

  get spoken() {
    return this.utterances.map(({ text }) => text);
  }

  speak(text, { rate, onDone, onError }) {
    this.stop();
    const { manner, clock } = this;
    const ms = { fails: 10, stalls: STALL_MS }[manner] ?? text.length * this.msPerCharacter;
    const number = this.utterances.push({ text, rate, from: clock.now(), to: clock.now() + ms });
    this.speaking = true;
    const cancel = clock.after(ms, () => {
      if (number === this.utterances.length) this.speaking = false;
      if (manner === 'fails' || manner === 'stalls') return onError();
      onDone();
      if (manner !== 'twice') return;
      onDone();
      clock.after(1200, onError);
    });
    if (manner !== 'late') this.cancel = cancel;
  }

  stop() {
    this.speaking = false;
    this.cancel();
  }
}

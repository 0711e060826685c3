import type { Noise } from '../../src/services/noise/Noise';
import type { Speech } from '../../src/services/speech/Speech';
import type { SqlConnection } from '../../src/services/storage/Database';
import { monitor } from './monitor';

export function watchedSpeech(speech: Speech): Speech {
  let failure: ReturnType<typeof setTimeout> | undefined;
  function stop(): void {
    clearTimeout(failure);
    speech.stop();
  }
  return {
    speak(text, options) {
      clearTimeout(failure);
      if (monitor.has('speech')) {
        failure = setTimeout(options.onError);
      } else {
        monitor.record('spoken', text);
        speech.speak(text, options);
      }
    },
    stop,
  };
}

export const watchedNoise = (noise: Noise): Noise => ({
  open(loop, onFailure) {
    const player = monitor.has('noise') ? null : noise.open(loop, onFailure);
    if (!player) setTimeout(onFailure);
    let state = { loop, playing: false, volume: 0 };
    const note = (change: Partial<typeof state>): void => {
      state = { ...state, ...change };
      if (player) monitor.set({ noise: state });
    };
    return {
      play() {
        player?.play();
        note({ playing: true });
      },
      pause() {
        player?.pause();
        note({ playing: false });
      },
      setVolume(volume) {
        player?.setVolume(volume);
        note({ volume });
      },
      release() {
        player?.release();
        monitor.set({ noise: null });
      },
    };
  },
});

/** A failing write does all its work first, so that it is the rollback that is tried. */
export const watchedConnection = (connection: SqlConnection): SqlConnection => ({
  execAsync: (sql) => connection.execAsync(sql),
  prepareAsync: (sql) => connection.prepareAsync(sql),
  getAllAsync: (sql, parameters) => connection.getAllAsync(sql, parameters),
  withTransactionAsync: (work) =>
    connection.withTransactionAsync(async () => {
      await work();
      if (monitor.has('saving')) throw new Error('Saving is set to fail');
    }),
});

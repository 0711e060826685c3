import type { Noise } from '../../src/services/noise/Noise';

/** Background noise that keeps each player's state in place of making a sound. */
export class RecordingNoise implements Noise {
  failsToLoad = false;
  players = [];

  constructor(private readonly clock) {}

  /** The volume that the room hears. */
  get heard() {
    const player = this.players.at(-1);
    return player?.loaded && player.playing && !player.released ? player.volumes.at(-1) : 0;
  }

  open(loop, onFailure) {
    const player = { loop, loaded: !this.failsToLoad, playing: false, released: false, volumes: [0] };
    this.players.push(player);
    if (this.failsToLoad) this.clock.after(100, onFailure);
    return {
      play: () => void (player.playing = true),
      pause: () => void (player.playing = false),
      setVolume: (volume) => void player.volumes.push(volume),
      release: () => void (player.released = true),
    };
  }
}

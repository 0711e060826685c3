import {
  addTo,
  bandPass,
  hiss,
  LOOP_SECONDS,
  mix,
  type Random,
  render,
  SAMPLE_RATE,
  samplesIn,
  type Signal,
  silence,
} from './signal';

/** Meters a second. */
const SPEED_OF_SOUND = 343;

/** A vehicle on a straight road, nearest to the listener `passTime` seconds into the loop. */
export function vehicle(passTime: number, random: Random): Signal {
  const [speed, roadMeters, engineHertz] = [random(9, 17), random(7, 14), random(55, 115)];
  const alongRoad = (time: number): number => speed * (time - LOOP_SECONDS / 2);
  const distance = (time: number): number => Math.hypot(roadMeters, alongRoad(time));
  const nearness = render(LOOP_SECONDS, (time) => roadMeters / distance(time));
  /** Treble carries less far than bass, so it is given a steeper `falloff`. */
  const passing = (sound: Signal, falloff: number): Signal =>
    sound.map((value, index) => value * nearness[index]! ** falloff);

  let cycles = 0;
  const engine = render(LOOP_SECONDS, (time) => {
    const doppler = 1 + (speed * alongRoad(time)) / distance(time) / SPEED_OF_SOUND;
    cycles += (engineHertz * random(0.5, 1.5)) / doppler / SAMPLE_RATE;
    return (cycles % 1) - 0.5;
  });
  const tires = bandPass(bandPass(hiss(random), 250, 900), 250, 1400);
  const wind = bandPass(hiss(random), 1200, 3000);

  const sound = mix(
    [passing(bandPass(engine, 160, 500), 1), -3],
    [passing(tires, 1.2), 0],
    [passing(wind, 3), -16],
  );
  const loop = silence();
  addTo(loop, sound, samplesIn(passTime + LOOP_SECONDS / 2));
  return loop;
}

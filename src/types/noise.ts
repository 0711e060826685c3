export const NOISE_TYPES = ['none', 'cafe', 'traffic', 'tv', 'crowd', 'white'] as const;
export type NoiseType = (typeof NOISE_TYPES)[number];
export type NoiseLoop = Exclude<NoiseType, 'none'>;

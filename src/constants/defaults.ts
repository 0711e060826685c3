import type { AppSettings } from '../types/settings';

export const DEFAULT_SETTINGS: AppSettings = {
  clinicianName: '',
  defaultPresentationMs: 5000,
  defaultDelayMs: 3000,
  defaultNoise: 'none',
  noiseVolume: 0.3,
  randomize: true,
  textScale: 1,
  speechRate: 0.9,
  mail: null,
};

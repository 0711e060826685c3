import type { MailAccount } from './mail';
import type { NoiseType } from './noise';

export interface AppSettings {
  clinicianName: string;
  defaultPresentationMs: number;
  defaultDelayMs: number;
  defaultNoise: NoiseType;
  noiseVolume: number;
  randomize: boolean;
  textScale: number;
  speechRate: number;
  mail: MailAccount | null;
}

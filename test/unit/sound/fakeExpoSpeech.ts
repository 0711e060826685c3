import type { SpeechOptions, Voice, WebVoice } from 'expo-speech';

export const VoiceQuality = { Default: 'Default', Enhanced: 'Enhanced' } as Record<string, Voice['quality']>;

export const voice = (identifier: string, traits: Partial<WebVoice> = {}): Voice => ({
  identifier,
  name: identifier,
  language: 'en-US',
  quality: VoiceQuality.Default!,
  ...traits,
});

const fresh = () => ({
  listVoices: async (): Promise<Voice[]> => [voice('en-us-x-sfg-local')],
  /** Which callback a stop arrives as differs by platform. */
  stopArrivesAs: 'onStopped' as 'onStopped' | 'onDone' | 'onError',
  /** Everything ever passed to `speak`. No callback fires unless a test or a stop fires it. */
  requests: [] as Request[],
  /** What is being said, then what waits behind it. */
  queue: [] as Request[],
});
type Callbacks = Record<'onStart' | 'onDone' | 'onStopped' | 'onError', () => void>;
type Request = Omit<SpeechOptions, keyof Callbacks> & Callbacks & { text: string };

export const engine = fresh();
export const resetEngine = (): void => void Object.assign(engine, fresh());

export const getAvailableVoicesAsync = (): Promise<Voice[]> => engine.listVoices();

export function speak(text: string, options: Omit<Request, 'text'>): void {
  engine.requests.push({ ...options, text });
  engine.queue.push({ ...options, text });
}

export async function stop(): Promise<void> {
  for (const request of engine.queue.splice(0)) setTimeout(request[engine.stopArrivesAs], 10);
}

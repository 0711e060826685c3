import { getAvailableVoicesAsync, type Voice, VoiceQuality, type WebVoice } from 'expo-speech';

type ListedVoice = Voice & Partial<WebVoice>;

/** The listing waits for Android's engine to start, and never ends in a browser that has no voice. */
const LISTING_LIMIT_MS = 3000;

/** Apple lists joke and robotic voices (Bubbles, Zarvox, Grandpa) among its ordinary ones. */
const NOVELTY = /^com\.apple\.(speech\.synthesis|eloquence)\./;

/** Google's on-device voices, and the one that every Apple device has. */
const STOCK = /-local$|samantha/i;

const isEnglish = ({ language }: ListedVoice): boolean => /^en([-_]|$)/i.test(language);

/** Browsers flag a network voice. On Android only its identifier gives it away. */
const isLocal = ({ identifier, localService }: ListedVoice): boolean =>
  localService ?? !/network/i.test(identifier);

/** Each trait outweighs all those after it. The stimuli are American English. */
const merit = ({ identifier, language, quality, isDefault }: ListedVoice): number =>
  [
    !NOVELTY.test(identifier),
    /^en[-_]US/i.test(language),
    quality === VoiceQuality.Enhanced,
    isDefault,
    STOCK.test(identifier),
  ].reduce((total, trait) => 2 * total + (trait ? 1 : 0), 0);

/** The English voices that speak on the device, best first; none if they cannot be listed in time. */
export function listLocalVoices(): Promise<Voice[]> {
  return new Promise((resolve) => {
    const limit = setTimeout(() => resolve([]), LISTING_LIMIT_MS);
    getAvailableVoicesAsync()
      .then((voices) => voices.filter((voice) => isEnglish(voice) && isLocal(voice)))
      .then((voices) => resolve(voices.sort((a, b) => merit(b) - merit(a))))
      .catch(() => resolve([]))
      .finally(() => clearTimeout(limit));
  });
}

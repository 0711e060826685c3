import { getRandomValues, randomUUID } from 'expo-crypto';

export const newId = (): string => randomUUID();

export const newSeed = (): number => getRandomValues(new Int32Array(1))[0] ?? 0;

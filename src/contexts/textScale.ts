import { createContext, use } from 'react';

/** The text size from Settings. The runner's bars provide a lower one. */
export const TextScaleContext = createContext(1);

export const useTextScale = (): number => use(TextScaleContext);

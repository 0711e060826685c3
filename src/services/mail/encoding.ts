const mapUtf8 = (text: string, write: (byte: number) => string): string =>
  Array.from(new TextEncoder().encode(text), (byte) => write(byte)).join('');

export const toBase64 = (text: string): string => btoa(mapUtf8(text, String.fromCharCode));

/** Escapes every byte, letters too. */
export const toPercentEncoding = (text: string): string =>
  mapUtf8(text, (byte) => `%${byte.toString(16).padStart(2, '0').toUpperCase()}`);

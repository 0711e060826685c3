/** Reserved by some file system or in URIs; controls; marks that reorder text; halves of a surrogate pair. */
const UNSAFE = /[<>:"/\\|?*#%^`{}[\]\0-\x1f\x7f-\x9f\u200e\u200f\u202a-\u202e\u2066-\u2069\ud800-\udfff]/gu;

/** At four bytes each, this leaves room for a suffix under the usual limit of 255 bytes. */
const MAX_CHARACTERS = 60;
/** A title ends with its date, so a long one is cut in the middle. */
const KEPT_AT_END = 11;

export function reportFileName(title: string): string {
  const characters = Array.from(
    title
      .replace(UNSAFE, ' ')
      .replace(/\s+/g, ' ')
      .replace(/^[ .]+|[ .]+$/g, ''),
  );
  characters.splice(MAX_CHARACTERS - KEPT_AT_END, characters.length - MAX_CHARACTERS);
  return `${characters.join('') || 'Report'}.pdf`;
}

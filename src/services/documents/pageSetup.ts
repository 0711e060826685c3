import type { FilePrintOptions } from 'expo-print';

const LETTER_REGIONS = ['BZ', 'CA', 'CL', 'CO', 'CR', 'GT', 'MX', 'NI', 'PA', 'PH', 'PR', 'SV', 'US', 'VE'];

// In points, 72 to the inch.
const LETTER = { width: 612, height: 792 };
const A4 = { width: 595, height: 842 };
/** 16 mm, for iOS. Android ignores this option and follows the report's `@page` rule. */
const MARGINS = { top: 45, right: 45, bottom: 45, left: 45 };

export function pageSetup(region: string | null): FilePrintOptions {
  return { ...(LETTER_REGIONS.includes(region ?? 'US') ? LETTER : A4), margins: MARGINS };
}

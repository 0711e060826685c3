import { Directory, File } from 'expo-file-system';
import { printAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

const PDF_TYPE = 'application/pdf';

/** Expo rejects on cancel: from iOS's print dialog, iOS's folder picker and Android's folder picker. */
const CANCELLED = ['ERR_PRINT_INCOMPLETE', 'ERR_FILE_PICKING_CANCELLED', 'ERR_PICKER_CANCELLED'];

function ignoreCancel(error: Error & { code?: string }): undefined {
  if (!CANCELLED.includes(error.code ?? '')) throw error;
}

/** iOS refuses a name that is taken. Android's `content:` folders number a duplicate themselves. */
function freeName(folder: Directory, wanted: string): string {
  let name = wanted;
  for (let copy = 2; folder.uri.startsWith('file:') && new File(folder, name).exists; copy++) {
    name = wanted.replace(/\.pdf$/, ` (${copy}).pdf`);
  }
  return name;
}

export const openPrintDialog = ({ uri }: File): Promise<void> => printAsync({ uri }).catch(ignoreCancel);

export const openShareSheet = ({ uri }: File): Promise<void> =>
  shareAsync(uri, { mimeType: PDF_TYPE, UTI: 'com.adobe.pdf' });

export async function openSaveDialog(pdf: File): Promise<'saved' | 'cancelled'> {
  const folder = await Directory.pickDirectoryAsync().catch(ignoreCancel);
  if (!folder) return 'cancelled';
  const bytes = await pdf.bytes();
  folder.createFile(freeName(folder, pdf.name), PDF_TYPE).write(bytes);
  return 'saved';
}

import { Directory, File, Paths } from 'expo-file-system';
import { getLocales } from 'expo-localization';
import { printToFileAsync } from 'expo-print';

import type { ReportDocument } from './Documents';
import { reportFileName } from './fileName';
import { pageSetup } from './pageSetup';
import { within } from './within';

const RENDER_MS = 30_000;

/** Where expo-print writes on both platforms, so a sweep also finds what a crash left unnamed. */
const cacheFolder = (): Directory => new Directory(Paths.cache, 'Print');

export async function cachePdf({ html, title }: ReportDocument): Promise<File> {
  const rendering = printToFileAsync({ html, ...pageSetup(getLocales()[0].regionCode) }).then(
    ({ uri }) => new File(uri),
  );
  const rendered = await within(RENDER_MS, rendering);
  if (!rendered) {
    // It may yet arrive, after its client has been deleted.
    rendering.then((late) => late.delete()).catch(() => {});
    throw new Error('The PDF was not rendered in time');
  }

  // A folder each: another app may still be reading an earlier report of the same name.
  const folder = new Directory(cacheFolder(), Paths.parse(rendered).name);
  folder.create({ intermediates: true });
  const pdf = new File(folder, reportFileName(title));
  await rendered.move(pdf);
  return pdf;
}

export function clearPdfCache(): void {
  const folder = cacheFolder();
  if (folder.exists) folder.delete();
}

import type { File } from 'expo-file-system';
import pLimit from 'p-limit';

import { openPrintDialog, openSaveDialog, openShareSheet } from './dialogs';
import type { Documents, ReportDocument } from './Documents';
import { cachePdf, clearPdfCache } from './pdfCache';
import { within } from './within';

/** No dialog says that it has opened, so one that has not failed by now is taken to be open. */
const OPENING_MS = 1_000;
/** How long a caller waits for a dialog's answer. The dialog still works after that. */
const ANSWER_MS = 60_000;

export function createDeviceDocuments(): Documents {
  const oneAtATime = pLimit(1);

  /** A job holds the queue only until its dialog is open. Until then, a second tap joins it. */
  function opener<T>(open: (pdf: File) => Promise<T>) {
    const opening = new Map<string, Promise<{ answer: Promise<T> }>>();
    return (doc: ReportDocument) => {
      const job =
        opening.get(doc.html) ??
        oneAtATime(async () => {
          const answer = open(await cachePdf(doc));
          await within(OPENING_MS, answer);
          return { answer };
        }).finally(() => opening.delete(doc.html));
      opening.set(doc.html, job);
      return job;
    };
  }

  const print = opener(openPrintDialog);
  const share = opener(openShareSheet);
  const save = opener(openSaveDialog);

  return {
    async print(doc) {
      const { answer } = await print(doc);
      await within(ANSWER_MS, answer);
    },
    async share(doc) {
      await share(doc);
    },
    async saveToFile(doc) {
      const { answer } = await save(doc);
      return (await within(ANSWER_MS, answer)) ?? 'cancelled';
    },
    attachment: (doc) =>
      oneAtATime(async () => {
        const pdf = await cachePdf(doc);
        return { fileName: pdf.name, base64: await pdf.base64().finally(() => pdf.delete()) };
      }),
    sweep: () => oneAtATime(clearPdfCache),
  };
}

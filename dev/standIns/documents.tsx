import { type ReactNode, useSyncExternalStore } from 'react';

import { Dialog } from '../../src/components/UI/Dialog';
import type { Documents, ReportDocument } from '../../src/services/documents/Documents';
import { reportFileName } from '../../src/services/documents/fileName';
import { monitor } from '../panel/monitor';

async function open(name: string, document: ReportDocument): Promise<void> {
  monitor.record('calls', `${name}: ${reportFileName(document.title)}`);
  monitor.set({ sheet: { ...document, name } });
}

/** A browser makes no PDF and has no share sheet, so these show the report's HTML and record the call. */
export const previewDocuments: Documents = {
  async print(document) {
    if (monitor.has('printing')) throw new Error('Printing is set to fail');
    await open('Print dialog', document);
  },
  share: (document) => open('Share sheet', document),
  saveToFile: (document) => open('File picker', document).then(() => 'saved'),
  attachment: async ({ title, html }) => ({
    fileName: reportFileName(title),
    base64: btoa(encodeURIComponent(html)),
  }),
  sweep: async () => monitor.record('calls', 'Cached reports removed'),
};

export function DocumentSheet(): ReactNode {
  const sheet = useSyncExternalStore(monitor.subscribe, () => monitor.get().sheet);
  if (!sheet) return null;
  return (
    <Dialog
      title={sheet.name}
      text={reportFileName(sheet.title)}
      closeLabel="Close"
      onClose={() => monitor.set({ sheet: null })}
    >
      <iframe title="Report" sandbox="" srcDoc={sheet.html} style={{ height: 640, border: 0, zoom: 0.7 }} />
    </Dialog>
  );
}

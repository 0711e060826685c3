import { registerRootComponent } from 'expo';
import { openDatabaseAsync } from 'expo-sqlite';

import { App } from '../src/App';
import type { EntryServices } from '../src/contexts/services';
import { systemClock } from '../src/runner/clock';
import { newId, newSeed } from '../src/services/ids';
import { createDeviceNoise } from '../src/services/noise/deviceNoise';
import { openStorage } from '../src/services/storage/Storage';
import { claimDatabase } from './claimDatabase';
import { addDemoClients } from './demo/clients';
import { inOneTransaction } from './demo/inOneTransaction';
import { DevPanel } from './panel/DevPanel';
import { monitor } from './panel/monitor';
import { watchedConnection, watchedNoise, watchedSpeech } from './panel/watched';
import { createPreviewSpeech } from './sound/previewSpeech';
import { BrowserDatePicker } from './standIns/BrowserDatePicker';
import { DocumentSheet, previewDocuments } from './standIns/documents';
import { previewMail, previewMailPassword } from './standIns/mail';

// expo-audio drops the promise of the browser's play(), which rejects whenever a pause overtakes it.
addEventListener(
  'unhandledrejection',
  (event) => {
    if (!String(event.reason).startsWith('AbortError: The play() request')) return;
    event.preventDefault();
    event.stopImmediatePropagation();
  },
  { capture: true },
);

const isDemo = new URLSearchParams(location.search).has('demo');

const services: EntryServices = {
  async openStorage() {
    await claimDatabase();
    const database = await openDatabaseAsync(isDemo ? 'recallwell-demo.db' : 'recallwell.db');
    // For the browser's console, the browser tests and the benchmark.
    Object.assign(globalThis, { preview: { database, monitor } });
    const storage = await openStorage(watchedConnection(database));
    if (isDemo && (await storage.clients.list()).length === 0) {
      await inOneTransaction(database, (batch) => addDemoClients({ ...services, storage: batch }));
    }
    return storage;
  },
  clock: systemClock,
  newId,
  newSeed,
  speech: watchedSpeech(createPreviewSpeech()),
  noise: watchedNoise(createDeviceNoise()),
  documents: previewDocuments,
  mail: previewMail,
  mailPassword: previewMailPassword,
  DatePicker: BrowserDatePicker,
};

registerRootComponent(() => (
  <App services={services}>
    <DocumentSheet />
    <DevPanel />
  </App>
));

import { registerRootComponent } from 'expo';
import { openDatabaseAsync } from 'expo-sqlite';

import { App } from './src/App';
import { DeviceDatePicker } from './src/components/UI/DeviceDatePicker';
import type { EntryServices } from './src/contexts/services';
import { systemClock } from './src/runner/clock';
import { createDeviceDocuments } from './src/services/documents/deviceDocuments';
import { newId, newSeed } from './src/services/ids';
import { createDeviceMail, deviceMailPassword } from './src/services/mail/deviceMail';
import { createDeviceNoise } from './src/services/noise/deviceNoise';
import { createDeviceSpeech } from './src/services/speech/deviceSpeech';
import { openStorage } from './src/services/storage/Storage';

const services: EntryServices = {
  openStorage: async () => openStorage(await openDatabaseAsync('recallwell.db')),
  clock: systemClock,
  newId,
  newSeed,
  speech: createDeviceSpeech(),
  noise: createDeviceNoise(),
  documents: createDeviceDocuments(),
  mail: createDeviceMail(),
  mailPassword: deviceMailPassword,
  DatePicker: DeviceDatePicker,
};

registerRootComponent(() => <App services={services} />);

import 'react-native-gesture-handler/jestSetup';

import { jest } from '@jest/globals';

import '../unit/mail/mimetextInJest';

// What only a device has. None of the app's own modules is replaced.
jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
jest.mock('react-native-reanimated', () => ({
  ...jest.requireActual('react-native-reanimated/mock'),
  useReducedMotion: () => false,
}));
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));
jest.mock('expo-file-system', () => jest.requireActual('../unit/documents/fakeFileSystem'));
jest.mock('expo-audio', () => jest.requireActual('../unit/sound/fakeExpoAudio'));
jest.mock('expo-speech', () => jest.requireActual('../unit/sound/fakeExpoSpeech'));
jest.mock('expo-sqlite', () => ({
  openDatabaseAsync: () => jest.requireActual('../support/sqlite').openMemoryDatabase(),
}));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn(async () => {}) }));
jest.mock('expo-print', () => ({
  async printToFileAsync({ html }) {
    const uri = 'file:///cache/Print/report.pdf';
    jest.requireActual('../unit/documents/fakeFileSystem').disk.set(uri, html);
    return { uri };
  },
}));
jest.mock('@react-native-community/datetimepicker', () => 'DateTimePicker');

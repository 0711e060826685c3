import { jest } from '@jest/globals';

// Metro takes mimetext's ES build. Jest takes its CommonJS build, which requires this one ES module.
jest.mock('@babel/runtime-corejs3/helpers/esm/defineProperty', () =>
  jest.requireActual('@babel/runtime-corejs3/helpers/defineProperty'),
);

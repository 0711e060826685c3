// Introspection skips what plugins write to source and resource files, so this generates the native projects.
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { afterAll, beforeAll, expect, it } from '@jest/globals';

import { expo, ROOT } from './expoCli';

const project = mkdtempSync(join(tmpdir(), 'recallwell-'));
const read = (path: string) => readFileSync(join(project, path), 'utf8');

beforeAll(() => {
  for (const path of ['app.json', 'package.json', 'plugins', 'assets/icons']) {
    cpSync(join(ROOT, path), join(project, path), { recursive: true });
  }
  symlinkSync(join(ROOT, 'node_modules'), join(project, 'node_modules'), 'junction');
  expo(project, 'prebuild', '--no-install', '--template', join(ROOT, 'node_modules/expo/template.tgz'));
});

afterAll(() => rmSync(project, { recursive: true }));

it.each(['cloud-backup', 'device-transfer'])(
  "keeps the database and the mail login out of Android's %s",
  (section) => {
    const rules = read('android/app/src/main/res/xml/data_extraction_rules.xml').split(section)[1];
    expect(rules).toContain('<exclude domain="file" path="."/>');
    expect(rules).toContain('<exclude domain="sharedpref" path="."/>');
  },
);

it("excludes expo-sqlite's directory from iOS backup before React Native starts", () => {
  expect(read('node_modules/expo-sqlite/ios/SQLiteModule.swift')).toContain(
    'documentDirectory?.appendingPathComponent("SQLite")',
  );
  expect(read('ios/Recallwell/AppDelegate.swift')).toMatch(
    /didFinishLaunching.*documentsDirectory\.appendingPathComponent\("SQLite".*isExcludedFromBackup = true.*startReactNative/s,
  );
});

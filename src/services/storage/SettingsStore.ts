import { omit } from 'es-toolkit';

import { DEFAULT_SETTINGS } from '../../constants/defaults';
import type { AppSettings } from '../../types/settings';
import type { Database } from './Database';

export class SettingsStore {
  constructor(private readonly database: Database) {}

  async get(): Promise<AppSettings> {
    const [row] = await this.database.all<Omit<AppSettings, 'mail'> & { id: 1; mail: string | null }>(
      'SELECT * FROM settings',
    );
    if (!row) return DEFAULT_SETTINGS;
    return {
      ...omit(row, ['id']),
      randomize: Boolean(row.randomize),
      mail: row.mail === null ? null : JSON.parse(row.mail),
    };
  }

  save(settings: AppSettings): Promise<void> {
    return this.database.write(({ put }) => put('settings', [{ id: 1, ...settings }]));
  }
}

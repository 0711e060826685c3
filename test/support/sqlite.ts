import { memoize } from 'es-toolkit';
import { readFileSync } from 'node:fs';
import initSqlJs from 'sql.js/dist/sql-wasm.js';

import type { SqlConnection } from '../../src/services/storage/Database';

export interface MemoryDatabase extends SqlConnection {
  /** The database's file, page for page. It throws for a damaged one. */
  bytes(): Uint8Array;
  close(): void;
}

let engine;

/** Real SQLite in memory: empty, or a copy of the file in `bytes`. */
export async function openMemoryDatabase(bytes?: Uint8Array): Promise<MemoryDatabase> {
  engine ??= initSqlJs({ wasmBinary: readFileSync(require.resolve('sql.js/dist/sql-wasm.wasm')) });
  const database = new (await engine).Database(bytes && Uint8Array.from(bytes));

  const prepared = memoize((sql) => database.prepare(sql));

  function rows(sql, parameters = []) {
    const statement = prepared(sql);
    try {
      statement.bind(parameters);
      const found = [];
      while (statement.step()) found.push(statement.getAsObject());
      return found;
    } finally {
      statement.reset();
    }
  }

  return {
    execAsync: async (sql) => void database.exec(sql),
    prepareAsync: async (sql) => ({
      executeAsync: async (parameters) => rows(sql, parameters),
      finalizeAsync: async () => void prepared.cache.delete(sql),
    }),
    getAllAsync: async (sql, parameters) => rows(sql, parameters),
    async withTransactionAsync(work) {
      try {
        database.exec('BEGIN');
        await work();
        database.exec('COMMIT');
      } catch (error) {
        database.exec('ROLLBACK');
        throw error;
      }
    },
    bytes: () => database.export(),
    close: () => database.close(),
  };
}

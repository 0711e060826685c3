import type { SqlConnection } from '../../src/services/storage/Database';

/** Stands between the app and its database, to make writes fail or wait. */
export class UnreliableDisk {
  /** While set, a transaction runs all its statements and then fails to commit. */
  full = false;
  readonly connection: SqlConnection;
  private gate = null;

  constructor(database: SqlConnection) {
    this.connection = {
      ...database,
      withTransactionAsync: async (work) => {
        await this.gate;
        await database.withTransactionAsync(async () => {
          await work();
          if (this.full) throw new Error('database or disk is full');
        });
      },
    };
  }

  /** Writes wait until the returned function is called. */
  hold() {
    let release;
    this.gate = new Promise((resolve) => (release = resolve));
    return release;
  }
}

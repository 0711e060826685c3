import type { SqlConnection } from '../../src/services/storage/Database';
import { openStorage, type Storage } from '../../src/services/storage/Storage';
import { watchedConnection } from '../panel/watched';

/** Lets hundreds of writes share one commit, so that the demo loads quickly, and whole or not at all. */
export function inOneTransaction(
  connection: SqlConnection,
  work: (storage: Storage) => Promise<void>,
): Promise<void> {
  const joined: SqlConnection = {
    ...watchedConnection(connection),
    withTransactionAsync: (write) => write(),
  };
  return connection.withTransactionAsync(async () => work(await openStorage(joined)));
}

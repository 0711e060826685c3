import type { Client, ClientListing, ClientRecords, PersonalFact, RecentEvent } from '../../types/client';
import type { Database, Stored } from './Database';

export class ClientStore {
  constructor(private readonly database: Database) {}

  list(): Promise<ClientListing[]> {
    return this.database.all('SELECT id, firstName, lastName, birthYear FROM clients');
  }

  get(id: string): Promise<Client> {
    return this.database.one('SELECT * FROM clients WHERE id = ?', id);
  }

  async records(clientId: string): Promise<ClientRecords> {
    const read = async <T extends PersonalFact>(columns: string, table: string): Promise<T[]> => {
      const rows = await this.database.all<Stored<T, 'choices'>>(
        `SELECT ${columns} FROM ${table} WHERE clientId = ? ORDER BY position`,
        clientId,
      );
      return rows.map((row) => ({ ...row, choices: JSON.parse(row.choices) }) as T);
    };
    return {
      facts: await read<PersonalFact>('id, question, answer, choices', 'facts'),
      events: await read<RecentEvent>('id, eventDate, description, question, answer, choices', 'events'),
    };
  }

  save(client: Client, records: ClientRecords): Promise<void> {
    return this.database.write(async ({ run, put }) => {
      await put('clients', [client]);
      for (const table of ['facts', 'events'] as const) {
        await run(`DELETE FROM ${table} WHERE clientId = ?`, client.id);
        await put(
          table,
          records[table].map((record, position) => ({ ...record, clientId: client.id, position })),
        );
      }
    });
  }

  /** The foreign keys take everything of the client's along. */
  remove(id: string): Promise<void> {
    return this.database.write(({ run }) => run('DELETE FROM clients WHERE id = ?', id));
  }
}

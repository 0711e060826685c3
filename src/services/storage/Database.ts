import { noop } from 'es-toolkit';
import pLimit from 'p-limit';

type Parameter = string | number | null;

interface SqlStatement {
  executeAsync(parameters: Parameter[]): Promise<unknown>;
  finalizeAsync(): Promise<void>;
}

/** The part of expo-sqlite's connection that the app uses. */
export interface SqlConnection {
  execAsync(sql: string): Promise<void>;
  prepareAsync(sql: string): Promise<SqlStatement>;
  getAllAsync<Row>(sql: string, parameters: Parameter[]): Promise<Row[]>;
  withTransactionAsync(work: () => Promise<void>): Promise<void>;
}

/** A value as its table holds it: the named fields as JSON text. */
export type Stored<T, Json extends keyof T> = Omit<T, Json> & Record<Json, string>;

export interface Transaction {
  run(sql: string, ...parameters: Parameter[]): Promise<unknown>;
  /** Inserts or updates any number of rows in one statement. Each field goes to the column of its name. */
  put(table: string, rows: object[]): Promise<void>;
}

/** One connection behind one queue, because overlapping transactions on it would mix their writes. */
export class Database {
  private readonly inTurn = pLimit(1);
  /** The few statements that write stay prepared, which halves a score's trips to the database's thread. */
  private readonly prepared = new Map<string, SqlStatement>();

  constructor(private readonly connection: SqlConnection) {}

  all<Row>(sql: string, ...parameters: Parameter[]): Promise<Row[]> {
    return this.inTurn(() => this.connection.getAllAsync<Row>(sql, parameters));
  }

  async one<Row>(sql: string, ...parameters: Parameter[]): Promise<Row> {
    const [row] = await this.all<Row>(sql, ...parameters);
    if (!row) throw new Error(`No row for: ${sql}`);
    return row;
  }

  write(work: (transaction: Transaction) => Promise<unknown>): Promise<void> {
    const run: Transaction['run'] = (sql, ...parameters) => this.execute(sql, parameters);
    const put: Transaction['put'] = async (table, rows) => {
      if (!rows[0]) return;
      const columns = Object.keys(rows[0]);
      const each = (part: (column: string) => string): string => columns.map(part).join(', ');
      await run(
        `INSERT INTO ${table} (${each((column) => `"${column}"`)})
         SELECT ${each((column) => `value ->> '${column}'`)} FROM json_each(?) WHERE true
         ON CONFLICT DO UPDATE SET ${each((column) => `"${column}" = excluded."${column}"`)}`,
        JSON.stringify(rows),
      );
    };
    return this.inTurn(() =>
      this.connection.withTransactionAsync(async () => {
        await work({ run, put });
      }),
    );
  }

  private async execute(sql: string, parameters: Parameter[]): Promise<void> {
    const statement = this.prepared.get(sql) ?? (await this.connection.prepareAsync(sql));
    this.prepared.set(sql, statement);
    try {
      await statement.executeAsync(parameters);
    } catch (error) {
      // A statement that failed reports its error again when it is reused or finalized.
      this.prepared.delete(sql);
      await statement.finalizeAsync().catch(noop);
      throw error;
    }
  }
}

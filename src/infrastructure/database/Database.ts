import type { SQLiteBindParams } from 'expo-sqlite';

import { AppError } from '@/common/appError';
import { Mutex } from '@/common/Mutex';

/** The part of expo-sqlite's `SQLiteDatabase` that the app uses. */
export interface SqlConnection {
  execAsync(sql: string): Promise<void>;
  runAsync(sql: string, params: SQLiteBindParams): Promise<unknown>;
  getFirstAsync<Row>(sql: string, params: SQLiteBindParams): Promise<Row | null>;
  getAllAsync<Row>(sql: string, params: SQLiteBindParams): Promise<Row[]>;
  isInTransactionAsync(): Promise<boolean>;
}

const SQLITE_FULL_MESSAGE = 'database or disk is full';

/**
 * Serialises all access to one connection. expo-sqlite does not: a statement from another
 * asynchronous caller would join whichever transaction is open, and be rolled back with it.
 */
export class Database {
  private readonly connection: SqlConnection;
  private readonly mutex = new Mutex();

  constructor(connection: SqlConnection) {
    this.connection = connection;
  }

  getFirstRow<Row>(sql: string, params: SQLiteBindParams = []): Promise<Row | null> {
    return this.mutex.runExclusive(() => this.connection.getFirstAsync<Row>(sql, params));
  }

  getAllRows<Row>(sql: string, params: SQLiteBindParams = []): Promise<Row[]> {
    return this.mutex.runExclusive(() => this.connection.getAllAsync<Row>(sql, params));
  }

  async runStatement(sql: string, params: SQLiteBindParams = []): Promise<void> {
    await this.runTransaction((connection) => connection.runAsync(sql, params));
  }

  /** `task` must use only its `connection` argument; a call to this object would deadlock. */
  runTransaction<Result>(task: (connection: SqlConnection) => Promise<Result>): Promise<Result> {
    return this.mutex.runExclusive(async () => {
      try {
        await this.connection.execAsync('BEGIN');
        const result = await task(this.connection);
        await this.connection.execAsync('COMMIT');
        return result;
      } catch (error) {
        // SQLite can roll back by itself on a full disk, and a second ROLLBACK would hide why.
        if (await this.connection.isInTransactionAsync()) {
          await this.connection.execAsync('ROLLBACK');
        }
        throw String(error).includes(SQLITE_FULL_MESSAGE)
          ? new AppError('storage_full', SQLITE_FULL_MESSAGE, { cause: error })
          : error;
      }
    });
  }
}

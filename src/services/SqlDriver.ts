export type SqlValue = string | number | null;
export type SqlRow = Record<string, unknown>;

/** One open SQLite connection. */
export interface SqlDriver {
  /** Runs one statement with positional parameters, and returns its result rows. */
  executeStatement: (sql: string, parameters?: SqlValue[]) => Promise<SqlRow[]>;
  closeConnection: () => Promise<void>;
}

import type { SqlDriver } from '../../src/services/SqlDriver';

export interface SqlFaultInjector {
  openSqlDriver: () => Promise<SqlDriver>;
  /** Rejects the first statement from now on for which `shouldFail` returns true. */
  failStatementOnce: (shouldFail: (sql: string) => boolean) => void;
  /** Rejects the next transaction at its COMMIT, after all of its writes. */
  failNextWrite: () => void;
  hasOpenConnection: () => boolean;
}

/** Wraps a real SQLite driver so that chosen statements fail. */
export function createSqlFaultInjector(openDriver: () => Promise<SqlDriver>): SqlFaultInjector {
  let shouldFailStatement: ((sql: string) => boolean) | undefined;
  let openConnectionCount = 0;

  return {
    openSqlDriver: async () => {
      const driver = await openDriver();
      openConnectionCount += 1;
      return {
        closeConnection: async () => {
          await driver.closeConnection();
          openConnectionCount -= 1;
        },
        executeStatement: async (sql, parameters) => {
          if (shouldFailStatement?.(sql)) {
            shouldFailStatement = undefined;
            throw new Error(`Injected SQLITE_IOERR in: ${sql}`);
          }
          return driver.executeStatement(sql, parameters);
        },
      };
    },
    hasOpenConnection: () => openConnectionCount > 0,
    failStatementOnce: (shouldFail) => {
      shouldFailStatement = shouldFail;
    },
    failNextWrite: () => {
      let hasBegunWrite = false;
      shouldFailStatement = (sql) => {
        hasBegunWrite ||= sql === 'BEGIN IMMEDIATE';
        return hasBegunWrite && sql === 'COMMIT';
      };
    },
  };
}

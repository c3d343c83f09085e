export type SqlValue = string | number | null;

export interface PreparedStatement {
  /** Returns each row as an array of column values. */
  execute: (parameters: SqlValue[]) => Promise<unknown[][]>;
  finalize: () => Promise<void>;
}

export interface DatabaseConnection {
  /** Executes one or more statements that take no parameters. */
  executeScript: (script: string) => Promise<void>;
  prepareStatement: (source: string) => Promise<PreparedStatement>;
  close: () => Promise<void>;
}

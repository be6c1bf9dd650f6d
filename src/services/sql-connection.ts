export type SqlValue = string | number | null;

export type SqlConnection = {
  /** Runs one statement and returns its rows as arrays of column values. */
  execute(sql: string, params?: SqlValue[]): Promise<SqlValue[][]>;
  close(): Promise<void>;
};

export type DatabaseFile = {
  openConnection(): Promise<SqlConnection>;
  /** Sets an unreadable database aside, so that the next connection creates a new one. */
  archiveFile(): Promise<void>;
  deleteArchivedFiles(): Promise<void>;
};

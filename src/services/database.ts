export type SqlValue = string | number | null;

export interface SqlConnection {
  /** Runs one or more statements without parameters. */
  exec(sql: string): Promise<void>;
  run(sql: string, params: SqlValue[]): Promise<void>;
  all<Row>(sql: string, params: SqlValue[]): Promise<Row[]>;
}

export interface DatabaseService {
  open(): Promise<SqlConnection>;
}

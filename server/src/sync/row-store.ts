import type { FrameRange } from '../../../core/model.ts';
import type { Queryable, Transaction } from '../database/database.ts';

export interface RowSummary extends FrameRange {
  language: string | null;
  text: string;
}

/** The SQL of one collection. Only `writeRows` calls `saveRows` and `deleteRows`. */
export interface RowStore<Row> {
  findRows(database: Queryable, projectId: string, ids: readonly string[]): Promise<Row[]>;
  saveRows(transaction: Transaction, projectId: string, rows: readonly Row[]): Promise<unknown>;
  deleteRows(transaction: Transaction, projectId: string, ids: readonly string[]): Promise<unknown>;
  /** Present if the rows contain users' text, whose earlier versions the history keeps. */
  summarizeRow?(row: Row): RowSummary;
}

import { z } from 'zod';

export const familySchema = z.enum(['file', 'image']);
export type Family = z.infer<typeof familySchema>;

export const backupKindSchema = z.enum([
  'incrFile',
  'fullFile',
  'incrImage',
  'fullImage',
]);
export type BackupKind = z.infer<typeof backupKindSchema>;

/** A place in the server's log table. Ids can be reused, so the time comes first. */
export const logMarkSchema = z.object({ id: z.number(), time: z.number() });
export type LogMark = z.infer<typeof logMarkSchema>;

/** One finished run. Its time is when it ended. */
export interface LogRow extends LogMark {
  clientId: number;
  family: Family;
  kind: BackupKind;
  restore: boolean;
  errors: number;
  warnings: number;
}

export interface LogPage {
  /** Newest first. */
  rows: LogRow[];
  /** Rows from this time or before may be missing; 0 when none is. */
  incompleteUpTo: number;
  /** The same for each client with a row that could not be read. */
  garbledUpTo?: ReadonlyMap<number, number>;
  /** The clients whose logs this account may read. */
  visibleIds: ReadonlySet<number>;
}

export type LogLevel = 'debug' | 'info' | 'warning' | 'error';

export interface LogLine {
  level: LogLevel;
  time: number;
  message: string;
}

export const runOutcomeSchema = z.enum([
  'succeeded',
  'issues',
  'stopped',
  'failed',
]);
export type RunOutcome = z.infer<typeof runOutcomeSchema>;

/** All that is kept of a log's text. */
export interface RunSummary {
  outcome: RunOutcome;
  volume: string | null;
  /** The first real error. */
  line: string | null;
  beganAt: number | null;
  scheduled: boolean;
}

/** A file backup that failed so early that it may have left no stored log. */
export const earlyErrorSchema = z.object({
  time: z.number(),
  line: z.string().nullable(),
});
export type EarlyError = z.infer<typeof earlyErrorSchema>;

export interface LiveLog {
  currentFile: string | null;
  earlyError: EarlyError | null;
  /** When each run that had errors ended, whether or not it left a stored log. */
  badEndings: number[];
}

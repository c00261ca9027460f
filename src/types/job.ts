import { z } from 'zod';
import { backupKindSchema, logMarkSchema } from './log';

/** A backup as the server lists it while it runs. */
const processSchema = z.object({
  /** Null when the account sees only the status list, which has no process ids. */
  id: z.number().nullable(),
  /** With the id, tells apart processes of different server runs. */
  liveLogId: z.number().nullable(),
  clientId: z.number(),
  kind: backupKindSchema,
  volume: z.string().nullable(),
  /** A boot partition that is imaged as part of its system volume. */
  auxiliary: z.boolean(),
  /** Null while indexing. */
  percent: z.number().nullable(),
  doneBytes: z.number().nullable(),
  totalBytes: z.number().nullable(),
  etaMs: z.number().nullable(),
  bytesPerSecond: z.number(),
  pastBytesPerSecond: z.array(z.number()),
  paused: z.boolean(),
  canStop: z.boolean(),
});
export type BackupProcess = z.infer<typeof processSchema>;

const jobResultSchema = z.object({
  outcome: z.enum([
    'succeeded',
    'issues',
    'stopped',
    'failed',
    'notStarted',
    'unknown',
  ]),
  line: z.string().nullable(),
  warnings: z.number(),
  log: logMarkSchema.nullable(),
  durationMs: z.number().nullable(),
  /** When the app learned it. */
  at: z.number(),
});
export type JobResult = z.infer<typeof jobResultSchema>;
export type JobOutcome = JobResult['outcome'];

/** What was already there before the job, so that it is never taken for its result. */
const baselineSchema = z.object({
  /** Null until read, and for good where logs are hidden. */
  log: logMarkSchema.nullable(),
  lastSuccess: z.number().nullable(),
  earlyErrorAt: z.number(),
});
export type Baseline = z.infer<typeof baselineSchema>;

/** Times are on the phone's clock, except in the baseline and the result's log. */
export const jobSchema = z.object({
  key: z.string(),
  clientId: z.number(),
  kind: backupKindSchema,
  volume: z.string().nullable(),
  state: z.enum([
    'requested',
    'running',
    'stopping',
    'succeeded',
    'failed',
    'stopped',
    'ended',
  ]),
  /** How far our start got; null for a job that something else started. */
  request: z.enum(['unsent', 'unanswered', 'accepted']).nullable(),
  /** When it was requested or first listed. */
  createdAt: z.number(),
  /** The last poll that listed it. */
  listedAt: z.number().nullable(),
  /** The last poll that told us about it. */
  polledAt: z.number(),
  /** The login under which it was last listed or sent. */
  loginId: z.number(),
  /** As last listed, the main one first. */
  processes: z.array(processSchema),
  /** Polls in a row that did not list it. */
  missedPolls: z.number(),
  /** Polls in a row in which a waiting start had nothing to wait for. */
  idlePolls: z.number(),
  /** Polling paused for so long that a waiting start could have run unseen. */
  wasUnwatched: z.boolean(),
  /** Bytes per second at the last few polls, oldest first. */
  speeds: z.array(z.number()),
  currentFile: z.string().nullable(),
  baseline: baselineSchema,
  stopAskedAt: z.number().nullable(),
  /** The process ids that the latest stop has reached. */
  stopSentTo: z.array(z.number()),
  result: jobResultSchema.nullable(),
});
export type Job = z.infer<typeof jobSchema>;
export type JobState = Job['state'];

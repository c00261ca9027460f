import { z } from 'zod';
import {
  earlyErrorSchema,
  familySchema,
  logMarkSchema,
  runOutcomeSchema,
} from './log';

/** A run that logged an error. Only its text tells whether it failed. */
const errorRunSchema = logMarkSchema.extend({
  family: familySchema,
  /** Null until the text is read. */
  outcome: runOutcomeSchema.nullable(),
  volume: z.string().nullable(),
  line: z.string().nullable(),
});
export type ErrorRun = z.infer<typeof errorRunSchema>;

const volumeSuccessSchema = z.object({ volume: z.string(), time: z.number() });
export type VolumeSuccess = z.infer<typeof volumeSuccessSchema>;

/** What is known of one client's errors, and where that knowledge ends. */
export const historySchema = z.object({
  /** Those that can still matter, newest first. */
  runs: z.array(errorRunSchema),
  /** Runs from this time or before may be missing; 0 when none is. */
  unreadUpTo: z.number(),
  /** A later stretch that was missed: after `from`, up to and including `to`. */
  gap: z.object({ from: z.number(), to: z.number() }).nullable(),
  /** The client's own rows fill the server's one page, so nothing older can be read. */
  exhausted: z.boolean(),
  /** This account may not read the client's logs. */
  hidden: z.boolean(),
  earlyError: earlyErrorSchema.nullable(),
  liveLogReadAt: z.number(),
  volumes: z
    .object({
      /** The client's last image time when these were read. */
      asOf: z.number(),
      /** Null if this account may not list backups. */
      successes: z.array(volumeSuccessSchema).nullable(),
    })
    .nullable(),
});
export type History = z.infer<typeof historySchema>;

/** How far the fleet-wide page of errors has been followed. */
export const logCursorSchema = z.object({
  newest: z.number(),
  /** Every row up to this time was on a page or is inside a recorded gap. */
  through: z.number(),
});
export type LogCursor = z.infer<typeof logCursorSchema>;

import type { ClientReport } from '../types/client';
import type { Job } from '../types/job';
import type { EarlyError, LogRow, RunSummary } from '../types/log';
import { NO_BACKUP_PATHS } from './clientWords';
import type { Verdict } from './job';
import { familyOf, isAfter, lastSuccessOf, markOf } from './kinds';
import { CLOCK_TOLERANCE, MINUTE, SECOND } from './time';

/** The server can take over 20 s to reach a client that it has just met. */
const START_GRACE = 30 * SECOND;

export interface Run {
  row: LogRow;
  summary: RunSummary | null;
}

export interface Circumstances {
  /** The current login. If it is not the job's, the server may have restarted. */
  loginId: number;
  clockOffset: number;
}

/** The rows that could be this job's own, oldest first. */
export function candidateRows(job: Job, rows: readonly LogRow[]): LogRow[] {
  const { log } = job.baseline;
  return rows
    .filter(
      row =>
        log !== null &&
        isAfter(row, log) &&
        !row.restore &&
        row.clientId === job.clientId &&
        row.family === familyOf(job.kind),
    )
    .reverse();
}

export function isOwnRun(
  job: Job,
  { summary }: Run,
  { loginId, clockOffset }: Circumstances,
): boolean {
  if (job.listedAt === null) {
    return !summary?.scheduled;
  }
  if (job.volume && summary?.volume && job.volume !== summary.volume) {
    return false;
  }
  // A restart kills a job with no row, so the next row would be a later job's.
  return (
    job.loginId === loginId ||
    (summary?.beganAt ?? Infinity) <= job.listedAt + clockOffset + MINUTE
  );
}

/** One image request writes a row for each volume; the worst of them speaks for it. */
export function verdictFromRuns(runs: readonly Run[]): Verdict | null {
  const verdicts = runs.map(({ row, summary }): Verdict => {
    const unread = row.errors === 0 ? 'succeeded' : 'unknown';
    return {
      outcome: summary?.outcome ?? unread,
      line: summary?.line ?? null,
      warnings: row.warnings,
      log: markOf(row),
      durationMs: summary?.beganAt
        ? Math.max(row.time - summary.beganAt, 0)
        : null,
    };
  });
  return (
    verdicts.find(({ outcome }) => outcome === 'failed') ??
    verdicts.find(({ outcome }) => outcome !== 'succeeded') ??
    verdicts[0] ??
    null
  );
}

export function verdictFromEarlyError(
  job: Job,
  earlyError: EarlyError | null,
  { loginId, clockOffset }: Circumstances,
): Verdict | null {
  return earlyError &&
    familyOf(job.kind) === 'file' &&
    job.loginId === loginId &&
    earlyError.time > job.baseline.earlyErrorAt &&
    earlyError.time >= job.createdAt + clockOffset - CLOCK_TOLERANCE
    ? { outcome: 'failed', line: earlyError.line }
    : null;
}

function hasSucceededSince(
  job: Job,
  client: ClientReport | undefined,
): boolean {
  const { lastSuccess, log } = job.baseline;
  const latest = client ? lastSuccessOf(client, familyOf(job.kind)) : null;
  return (
    latest !== null &&
    lastSuccess !== null &&
    latest > lastSuccess &&
    latest >= (log?.time ?? 0)
  );
}

/** For a job that ran and left no log. The report must be from after it vanished. */
export function verdictWithoutLog(
  job: Job,
  client: ClientReport | undefined,
  { loginId, clockOffset }: Circumstances,
): Verdict {
  const mayHaveRestarted = job.loginId !== loginId;
  if (hasSucceededSince(job, client) && client) {
    const began = lastSuccessOf(client, familyOf(job.kind)) ?? 0;
    const couldBeLaterJob =
      began > (job.listedAt ?? 0) + clockOffset || job.baseline.log !== null;
    if (!mayHaveRestarted || !couldBeLaterJob) {
      return successOf(job, client);
    }
  }
  if (mayHaveRestarted) {
    return { outcome: 'unknown' };
  }
  if (job.stopSentTo.length > 0) {
    return { outcome: 'stopped' };
  }
  return familyOf(job.kind) === 'file' && client?.noBackupPaths
    ? { outcome: 'failed', line: NO_BACKUP_PATHS }
    : { outcome: 'unknown' };
}

const successOf = (job: Job, client: ClientReport): Verdict => ({
  outcome:
    familyOf(job.kind) === 'file' && client.fileIssues > 0
      ? 'issues'
      : 'succeeded',
});

/** For a start that has shown no process and no log. Null while it may still run. */
export function verdictWhileWaiting(
  job: Job,
  client: ClientReport | undefined,
  server: Circumstances & { isIdle: boolean },
  now: number,
): Verdict | null {
  const logsAreHidden = job.baseline.log === null;
  if (logsAreHidden && client && hasSucceededSince(job, client)) {
    return successOf(job, client);
  }
  // A restart drops the queue, and a start that got no answer may never have arrived.
  const mayBeLost =
    job.loginId !== server.loginId || job.request === 'unanswered';
  const isLost =
    mayBeLost && server.isIdle && now - job.createdAt > START_GRACE;
  if (client?.online && !isLost) {
    return null;
  }
  return { outcome: logsAreHidden ? 'unknown' : 'notStarted' };
}

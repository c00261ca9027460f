import type { ServerApi } from '../../api/serverApi';
import { withErrorRows, withSummary } from '../../rules/history';
import { isActive, isWaiting, type Verdict } from '../../rules/job';
import { isReplacedBy, type Listing } from '../../rules/jobMatching';
import {
  candidateRows,
  isOwnRun,
  verdictFromEarlyError,
  verdictFromRuns,
  verdictWhileWaiting,
  verdictWithoutLog,
  type Circumstances,
  type Run,
} from '../../rules/jobVerdict';
import { familyOf, isAfter, lastSuccessOf, markOf } from '../../rules/kinds';
import type { BackupProcess, Baseline, Job } from '../../types/job';
import type { LogRow } from '../../types/log';
import type { JobHost } from './jobHost';
import type { JobList } from './jobList';

const MAX_RUNS_READ = 8;
/** A start is looked for in the logs at every poll at first, and then at every eighth. */
const EAGER_POLLS = 15;
const LAZY_POLL_STEP = 8;
/** The poll after a job vanishes may still bring its replacement. */
const POLLS_BEFORE_VERDICT = 2;
const POLLS_BEFORE_GIVING_UP = 10;

/** What the ledger knows of a client before a job of this kind begins. */
export function baselineFor(
  { ledger }: JobHost,
  lane: Pick<Job, 'clientId' | 'kind'>,
): Omit<Baseline, 'log'> {
  const report = ledger.reportOf(lane.clientId);
  return {
    lastSuccess: report ? lastSuccessOf(report, familyOf(lane.kind)) : null,
    earlyErrorAt: ledger.historyOf(lane.clientId).earlyError?.time ?? 0,
  };
}

/** Finds out, within one poll, what became of the jobs that the poll did not list. */
export class Settlement {
  private readonly circumstances: Circumstances;
  private statusRead: Promise<unknown> | null = null;

  constructor(
    private readonly api: ServerApi,
    private readonly host: JobHost,
    private readonly jobs: JobList,
    private readonly listing: Listing,
  ) {
    this.circumstances = {
      loginId: listing.loginId,
      clockOffset: host.ledger.facts.clockOffset,
    };
  }

  /**
   * `arrival` is a new process of the job's client and family.
   * Resolves to `replaced` if that is the job itself under a new id.
   */
  async settle(
    job: Job,
    arrival: BackupProcess | undefined,
  ): Promise<'ended' | 'replaced' | 'open'> {
    const outcome = await (
      isActive(job)
        ? this.judgeVanished(job, arrival)
        : this.judgeWaiting(job, arrival)
    ).catch((): Verdict | null =>
      isActive(job) && job.missedPolls >= POLLS_BEFORE_GIVING_UP
        ? { outcome: 'unknown' }
        : null,
    );
    if (outcome === null || outcome === 'replaced') {
      return outcome ?? 'open';
    }
    this.jobs.send(job.key, { type: 'concluded', verdict: outcome });
    for (const next of this.jobs.inLaneOf(job)) {
      this.jobs.send(next.key, {
        type: 'baselineRead',
        baseline: baselineFor(this.host, next),
      });
    }
    return 'ended';
  }

  private async judgeVanished(
    job: Job,
    arrival: BackupProcess | undefined,
  ): Promise<Verdict | 'replaced' | null> {
    const verdict = await this.readEvidence(job);
    if (verdict) {
      return verdict;
    }
    if (arrival && isReplacedBy(job, arrival, this.listing.loginId)) {
      return 'replaced';
    }
    if (job.missedPolls < POLLS_BEFORE_VERDICT) {
      return null;
    }
    await (this.statusRead ??= this.host.readStatus(this.api));
    return verdictWithoutLog(
      job,
      this.host.ledger.reportOf(job.clientId),
      this.circumstances,
    );
  }

  private async judgeWaiting(
    job: Job,
    arrival: BackupProcess | undefined,
  ): Promise<Verdict | null> {
    if (this.jobs.inLaneOf(job).some(isActive)) {
      return null;
    }
    const { processes } = this.listing;
    const client = this.host.ledger.reportOf(job.clientId);
    const isBusy = processes.some(({ clientId }) => clientId === job.clientId);
    const isIdle = processes.length === 0 && !client?.activity;
    const fallback = isBusy
      ? null
      : verdictWhileWaiting(
          job,
          client,
          { ...this.circumstances, isIdle },
          Date.now(),
        );
    const isDue =
      job.missedPolls <= EAGER_POLLS || job.missedPolls % LAZY_POLL_STEP === 0;
    return arrival || fallback || isDue
      ? ((await this.readEvidence(job)) ?? fallback)
      : null;
  }

  private async readEvidence(job: Job): Promise<Verdict | null> {
    const verdict = await this.readStoredLogs(job);
    if (verdict || familyOf(job.kind) === 'image') {
      return verdict;
    }
    const { earlyError } = await this.host.readLiveLog(this.api, job.clientId);
    return verdictFromEarlyError(job, earlyError, this.circumstances);
  }

  private async readStoredLogs(job: Job): Promise<Verdict | null> {
    if (job.baseline.log === null) {
      return null;
    }
    const page = await this.api.logPage('all', [job.clientId]);
    if (page.incompleteUpTo > job.baseline.log.time) {
      return { outcome: 'unknown' };
    }
    const takesEveryVolume =
      job.listedAt === null && familyOf(job.kind) === 'image';
    const own: Run[] = [];
    for (const row of candidateRows(job, page.rows).slice(0, MAX_RUNS_READ)) {
      const run = await this.readRun(row);
      if (own.some(({ summary }) => summary?.volume === run.summary?.volume)) {
        break;
      }
      if (isOwnRun(job, run, this.circumstances)) {
        if (this.isAnotherRequest(job, row)) {
          break;
        }
        own.push(run);
        this.passOver(job, row);
        if (!takesEveryVolume) {
          break;
        }
      }
    }
    return verdictFromRuns(own);
  }

  /** The ledger learns the result too, so that the client's row shows it at once. */
  private async readRun(row: LogRow): Promise<Run> {
    const summary = await this.api.runSummary(row);
    if (row.errors > 0) {
      this.host.ledger.updateHistory(row.clientId, (history, report) =>
        withSummary(
          withErrorRows(history, [row], report),
          row,
          summary,
          report,
        ),
      );
    }
    return { row, summary };
  }

  private isAnotherRequest(job: Job, row: LogRow): boolean {
    return (
      isWaiting(job) &&
      row.kind !== job.kind &&
      this.jobs
        .inLaneOf(job)
        .some(other => isWaiting(other) && other.kind === row.kind)
    );
  }

  /** A row that one job has taken is in the past of the starts that wait behind it. */
  private passOver(job: Job, row: LogRow): void {
    for (const { key, state, baseline } of this.jobs.inLaneOf(job)) {
      if (
        key !== job.key &&
        state === 'requested' &&
        baseline.log &&
        isAfter(row, baseline.log)
      ) {
        this.jobs.send(key, {
          type: 'baselineRead',
          baseline: { log: markOf(row) },
        });
      }
    }
  }
}

import type { BackupProcess, Job } from '../types/job';
import { advanceJob, isActive, isWaiting, sharesLane } from './job';

/** One reading of the server's running backups. */
export interface Listing {
  processes: BackupProcess[];
  loginId: number;
}

function isSameProcess(
  before: BackupProcess,
  process: BackupProcess,
  sameLogin: boolean,
): boolean {
  if (
    before.id !== process.id ||
    before.liveLogId !== process.liveLogId ||
    before.volume !== process.volume ||
    !sharesLane(before, process)
  ) {
    return false;
  }
  // Ids start again when the server restarts, and then so do the counters.
  return (
    sameLogin ||
    ((process.doneBytes ?? 0) >= (before.doneBytes ?? 0) &&
      (process.percent ?? -1) >= (before.percent ?? -1) &&
      process.pastBytesPerSecond.length >= before.pastBytesPerSecond.length)
  );
}

/** Updates each job from the listing, and returns the processes that belong to none. */
export function matchListing(
  jobs: readonly Job[],
  { processes, loginId }: Listing,
  now: number,
): { jobs: Job[]; unclaimed: BackupProcess[] } {
  const byClient = new Map<number, BackupProcess[]>();
  for (const process of processes) {
    byClient.set(process.clientId, [
      ...(byClient.get(process.clientId) ?? []),
      process,
    ]);
  }

  const matched = jobs.map(job => {
    if (!isActive(job)) {
      return isWaiting(job) ? advanceJob(job, { type: 'notListed' }, now) : job;
    }
    const candidates = byClient.get(job.clientId) ?? [];
    const known = candidates.filter(process =>
      job.processes.some(before =>
        isSameProcess(before, process, job.loginId === loginId),
      ),
    );
    if (known.length === 0) {
      return advanceJob(job, { type: 'notListed' }, now);
    }
    const own = withAuxiliaries(job, known, candidates);
    byClient.set(
      job.clientId,
      candidates.filter(process => !own.includes(process)),
    );
    return advanceJob(job, { type: 'listed', processes: own, loginId }, now);
  });
  return { jobs: matched, unclaimed: [...byClient.values()].flat() };
}

/** Boot partitions are imaged only with the system volume. */
function withAuxiliaries(
  lane: Pick<Job, 'clientId' | 'kind' | 'volume'>,
  own: BackupProcess[],
  candidates: readonly BackupProcess[],
): BackupProcess[] {
  return lane.volume === 'C:'
    ? candidates.filter(
        process =>
          own.includes(process) ||
          (process.auxiliary && sharesLane(lane, process)),
      )
    : own;
}

/** Groups unclaimed processes into the jobs that they make up. */
export const groupIntoJobs = (
  unclaimed: readonly BackupProcess[],
): { main: BackupProcess; processes: BackupProcess[] }[] =>
  unclaimed
    .filter(process => !process.auxiliary)
    .map(main => ({
      main,
      processes: withAuxiliaries(main, [main], unclaimed),
    }));

/** An incremental with nothing to build on vanishes and comes back as a full. */
export const isReplacedBy = (
  job: Job,
  process: BackupProcess,
  loginId: number,
): boolean =>
  job.kind === 'incrFile' &&
  process.kind === 'fullFile' &&
  job.clientId === process.clientId &&
  job.loginId === loginId &&
  (job.baseline.log !== null || !job.processes[0]?.doneBytes);

import { CallQueue } from '../../api/callQueue';
import type { ServerApi } from '../../api/serverApi';
import {
  advanceJob,
  isActive,
  isLive,
  isWaiting,
  processesToStop,
  sharesLane,
} from '../../rules/job';
import {
  groupIntoJobs,
  matchListing,
  type Listing,
} from '../../rules/jobMatching';
import { covers, familyOf, markOf } from '../../rules/kinds';
import { incapability } from '../../rules/startOptions';
import type { Job } from '../../types/job';
import type { BackupKind } from '../../types/log';
import { AppError, problemOf } from '../../types/problem';
import type { JobHost } from './jobHost';
import type { JobList } from './jobList';
import { baselineFor, Settlement } from './settlement';

/** Above this many clients a logs reply is too large to fetch for every scheduled job. */
const MAX_FLEET_FOLLOWED_WHOLE = 200;
const MAX_UNWATCHED_RESULTS_PER_POLL = 5;

type Arrival = ReturnType<typeof groupIntoJobs>[number];

/** Starts, stops and follows one server's backups. Polls and starts never overlap. */
export class JobTracker {
  /** What is on screen: each entry is one view of a client, or of a job's current file. */
  readonly openClients = new Set<{ clientId: number | null }>();
  readonly openJobs = new Set<{ jobKey: string }>();

  private readonly turns = new CallQueue();
  private hasUnseenProcesses = false;

  constructor(
    private readonly host: JobHost,
    private readonly jobs: JobList,
  ) {}

  get needsPoll(): boolean {
    return (
      this.hasUnseenProcesses ||
      this.jobs.all.some(job => isActive(job) || isWaiting(job))
    );
  }

  /** The status has shown that something is running. */
  expectProcesses(): void {
    this.hasUnseenProcesses = true;
  }

  poll(): Promise<void> {
    return this.turns.add(async () => this.runPoll(await this.host.api()));
  }

  /** The job shows as requested at once; the promise tells whether the server took it. */
  async start(clientId: number, kind: BackupKind): Promise<void> {
    const { ledger } = this.host;
    const report = ledger.reportOf(clientId);
    if (!report?.online) {
      throw new AppError({ kind: 'clientOffline' });
    }
    if (incapability(kind, report, ledger.facts)) {
      throw new AppError({ kind: 'cannotRun' });
    }
    const lane = { clientId, kind };
    this.refuseTwin(lane);
    const job = this.jobs.create(
      { ...lane, byUs: true },
      { ...baselineFor(this.host, lane), log: null },
    );
    this.jobs.replaceAll([
      ...this.jobs.all.filter(
        other => isLive(other) || !sharesLane(other, lane),
      ),
      job,
    ]);
    try {
      await this.turns.add(() => this.sendStart(job), true);
    } catch (error) {
      if (problemOf(error).kind !== 'startUnanswered') {
        this.jobs.removeWhere(({ key }) => key === job.key);
      }
      throw error;
    } finally {
      await this.jobs.save();
    }
  }

  /** The stop goes out after a fresh poll, so it can only hit a process that is still this job. */
  stop(jobKey: string): Promise<void> {
    this.jobs.send(jobKey, { type: 'stopAsked' });
    void this.jobs.save();
    return this.turns.add(
      async () => this.runPoll((await this.host.api()).urgently()),
      true,
    );
  }

  /** Clears a result, or stops waiting for a start that may still run. */
  dismiss(jobKey: string): void {
    this.jobs.removeWhere(
      job => job.key === jobKey && (!isLive(job) || isWaiting(job)),
    );
    void this.jobs.save();
  }

  private refuseTwin(
    lane: Pick<Job, 'clientId' | 'kind'>,
    ownKey?: string,
  ): void {
    if (
      this.jobs
        .inLaneOf(lane)
        .some(({ kind, key }) => kind === lane.kind && key !== ownKey)
    ) {
      throw new AppError({ kind: 'alreadyRunning' });
    }
  }

  /** Learns what is already running and logged, so that none of it is taken for this job. */
  private async sendStart(job: Job): Promise<void> {
    const api = (await this.host.api()).urgently();
    await this.runPoll(api);
    this.refuseTwin(job, job.key);
    await this.readBaselines(api, [job]);
    await this.host.readLiveLog(api, job.clientId).catch(() => {});
    this.jobs.send(job.key, {
      type: 'baselineRead',
      baseline: baselineFor(this.host, job),
    });
    this.jobs.send(job.key, { type: 'sending', loginId: api.loginId });
    await this.jobs.save();
    await api.start(job.clientId, job.kind);
    this.jobs.send(job.key, { type: 'accepted', loginId: api.loginId });
  }

  private async runPoll(api: ServerApi): Promise<void> {
    const listing = await this.list(api);
    if (!listing) {
      return;
    }
    const { jobs, unclaimed } = matchListing(
      this.jobs.all,
      listing,
      Date.now(),
    );
    this.jobs.replaceAll(jobs);
    this.hasUnseenProcesses = false;

    const arrivals = groupIntoJobs(unclaimed);
    const ended = await this.settleMissing(api, listing, arrivals);
    this.adopt(arrivals, listing);
    if (ended.length > 0) {
      this.host.onEnded(ended);
    }
    try {
      await this.sendStops(api);
      const listed = this.jobs.all.filter(
        job => isActive(job) && job.missedPolls === 0,
      );
      await this.readBaselines(
        api,
        listed.filter(job => this.isWatched(job) || this.followsWholeFleet),
      );
      await this.readCurrentFiles(api, listed);
    } finally {
      await this.jobs.save();
    }
  }

  /** Clients outside the account's progress right are followed through the status instead. */
  private async list(api: ServerApi): Promise<Listing | null> {
    const processes = await api.progress();
    const { progress } = api.rights;
    const outlines = progress === 'all' ? [] : this.host.statusProcesses();
    return (
      outlines && {
        loginId: api.loginId,
        processes: [
          ...processes,
          ...outlines.filter(({ clientId }) => !covers(progress, clientId)),
        ],
      }
    );
  }

  /** Resolves to the clients whose jobs ended. Takes replacements out of `arrivals`. */
  private async settleMissing(
    api: ServerApi,
    listing: Listing,
    arrivals: Arrival[],
  ): Promise<number[]> {
    const vanished = this.jobs.all.filter(
      job => isActive(job) && job.missedPolls > 0,
    );
    // The client list finds every failure by itself, so a job nobody watches needs no result.
    const unwatched = vanished.filter(job => !this.isWatched(job));
    const kept = unwatched
      .filter(job => job.baseline.log)
      .slice(0, MAX_UNWATCHED_RESULTS_PER_POLL);
    const dropped = new Set(unwatched.filter(job => !kept.includes(job)));
    this.jobs.removeWhere(job => dropped.has(job));

    const settlement = new Settlement(api, this.host, this.jobs, listing);
    const ended = [];
    for (const { key } of [
      ...vanished.filter(job => !dropped.has(job)),
      ...this.jobs.all.filter(isWaiting),
    ]) {
      const job = this.jobs.find(key);
      const arrival = job && arrivals.find(({ main }) => sharesLane(main, job));
      const outcome = job && (await settlement.settle(job, arrival?.main));
      if (job && outcome === 'ended') {
        ended.push(job.clientId);
      } else if (arrival && outcome === 'replaced') {
        arrivals.splice(arrivals.indexOf(arrival), 1);
        this.jobs.send(key, {
          type: 'listed',
          processes: arrival.processes,
          loginId: listing.loginId,
        });
      }
    }
    return ended;
  }

  /** The server names no process for a start, so the next one of that client and family is it. */
  private adopt(arrivals: readonly Arrival[], { loginId }: Listing): void {
    const discovered: Job[] = [];
    for (const { main, processes } of arrivals) {
      const event = { type: 'listed', processes, loginId } as const;
      const lane = this.jobs.inLaneOf(main);
      const waiting = lane.filter(isWaiting);
      const request =
        waiting.find(({ kind }) => kind === main.kind) ?? waiting[0];
      if (lane.some(job => isActive(job) && job.missedPolls > 0)) {
        this.hasUnseenProcesses = true;
      } else if (request) {
        this.jobs.send(request.key, event);
      } else {
        const origin = {
          clientId: main.clientId,
          kind: main.kind,
          byUs: false,
        };
        const job = this.jobs.create(origin, {
          ...baselineFor(this.host, main),
          log: null,
        });
        discovered.push(advanceJob(job, event, Date.now()));
      }
    }
    if (discovered.length > 0) {
      this.jobs.replaceAll([...this.jobs.all, ...discovered]);
    }
  }

  private async sendStops(api: ServerApi): Promise<void> {
    for (const job of this.jobs.all) {
      for (const processId of processesToStop(job, Date.now())) {
        await api.stop(job.clientId, processId, job.loginId);
        this.jobs.send(job.key, { type: 'stopSent', processId });
      }
    }
  }

  /** Notes the newest log row. If that fails, a later poll tries again. */
  private async readBaselines(
    api: ServerApi,
    jobs: readonly Job[],
  ): Promise<void> {
    const lacking = jobs.filter(
      job =>
        job.baseline.log === null &&
        !this.host.ledger.historyOf(job.clientId).hidden,
    );
    const page =
      lacking.length > 0 ? await api.logPage('all').catch(() => null) : null;
    for (const job of lacking) {
      if (page?.visibleIds.has(job.clientId)) {
        this.jobs.send(job.key, {
          type: 'baselineRead',
          baseline: { log: markOf(page.rows[0]) },
        });
      }
    }
  }

  private async readCurrentFiles(
    api: ServerApi,
    listed: readonly Job[],
  ): Promise<void> {
    for (const job of listed) {
      if (
        familyOf(job.kind) === 'file' &&
        [...this.openJobs].some(open => open.jobKey === job.key)
      ) {
        const log = await this.host
          .readLiveLog(api, job.clientId)
          .catch(() => null);
        if (log?.currentFile) {
          this.jobs.send(job.key, { type: 'fileSeen', name: log.currentFile });
        }
      }
    }
  }

  private get followsWholeFleet(): boolean {
    return (this.host.ledger.reports?.length ?? 0) <= MAX_FLEET_FOLLOWED_WHOLE;
  }

  private isWatched(job: Job): boolean {
    return (
      job.request !== null ||
      job.stopAskedAt !== null ||
      [...this.openClients].some(({ clientId }) => clientId === job.clientId) ||
      [...this.openJobs].some(({ jobKey }) => jobKey === job.key)
    );
  }
}

import type {
  Activity,
  ClientReport,
  ClientStatus,
  Health,
  Intervals,
  Standing,
} from '../types/client';
import type { History } from '../types/history';
import type { Family } from '../types/log';
import type { ServerFacts } from '../types/server';
import { findFailure, type Finding } from './findings';
import { KINDS_OF, lastSuccessOf } from './kinds';
import { DAY } from './time';

const STALE_AFTER_INTERVALS = 2;
/** A kind that is off can still be run by hand, and that failure should not stay for good. */
const MANUAL_FAILURE_LIFE = 7 * DAY;

/** Everything that is known of one client. */
export interface ClientRecord {
  report: ClientReport;
  history: History;
  intervals: Intervals | null | undefined;
}

/** The moment of judging, on the server's clock, with the server-wide switches. */
export type Occasion = Pick<ServerFacts, 'filesOff' | 'imagesOff'> & {
  now: number;
};

/** The shorter of the family's enabled intervals; null if either is not known. */
export function baseInterval(
  intervals: ClientRecord['intervals'],
  family: Family,
): number | 'off' | null {
  let shortest: number | 'off' = 'off';
  for (const kind of KINDS_OF[family]) {
    const interval = intervals?.[kind];
    if (!interval) {
      return null;
    }
    if (
      interval !== 'off' &&
      (shortest === 'off' || interval.longest < shortest)
    ) {
      shortest = interval.longest;
    }
  }
  return shortest;
}

function scheduleOf(
  { report, intervals }: ClientRecord,
  family: Family,
  occasion: Occasion,
): Standing['schedule'] {
  const isFile = family === 'file';
  if (!isFile && report.imageUnsupported) {
    return 'unsupported';
  }
  const recent = isFile ? report.fileRecent : report.imageRecent;
  const interval = baseInterval(intervals, family);
  const switchedOff = isFile
    ? report.fileOff || occasion.filesOff
    : report.imageOff || occasion.imagesOff;
  if (switchedOff || (interval === 'off' && !recent)) {
    return 'off';
  }
  const lastSuccess = lastSuccessOf(report, family);
  if (lastSuccess === 0) {
    return 'overdue';
  }
  if (lastSuccess !== null && typeof interval === 'number') {
    const age = occasion.now - lastSuccess;
    return age > STALE_AFTER_INTERVALS * interval ? 'overdue' : 'current';
  }
  if (recent === null) {
    return 'unknown';
  }
  return recent ? 'current' : 'overdue';
}

export const isScheduled = (schedule: Standing['schedule']): boolean =>
  schedule !== 'off' && schedule !== 'unsupported';

/** Null where the logs cannot be used at all. */
export function findingOf(
  record: ClientRecord,
  family: Family,
  occasion: Occasion,
  schedule: Standing['schedule'] = scheduleOf(record, family, occasion),
): Finding | null {
  const { report, history } = record;
  const ignoreUpTo = isScheduled(schedule)
    ? 0
    : occasion.now - MANUAL_FAILURE_LIFE;
  return lastSuccessOf(report, family) === null
    ? null
    : findFailure(family, history, report, ignoreUpTo);
}

function logsOf(
  finding: Finding | null,
  history: History,
  schedule: Standing['schedule'],
): Standing['logs'] {
  if (!finding || history.hidden || finding.undecidable) {
    return 'hidden';
  }
  if (finding.needsRows) {
    return history.exhausted ? 'hidden' : 'checking';
  }
  // Issues are not shown for a kind that is off, so a wrong presumption would read as Healthy.
  const mustConfirm = finding.presumedIssues && !isScheduled(schedule);
  return finding.needsText || finding.needsVolumes || mustConfirm
    ? 'checking'
    : 'settled';
}

export function standingOf(
  record: ClientRecord,
  family: Family,
  occasion: Occasion,
): Standing {
  const schedule = scheduleOf(record, family, occasion);
  const finding = findingOf(record, family, occasion, schedule);
  return {
    schedule,
    logs: logsOf(finding, record.history, schedule),
    failure: finding?.failure ?? null,
    issues:
      family === 'file' &&
      isScheduled(schedule) &&
      (record.report.fileIssues > 0 || finding?.issues === true),
  };
}

/** The worst that is true. Healthy is said only when nothing is left to learn. */
export function healthOf(
  report: ClientReport,
  file: Standing,
  image: Standing,
): Health {
  if (report.id === null) {
    return 'unknown';
  }
  if (file.failure || image.failure || report.obstacle) {
    return 'failed';
  }
  const { schedule } = isScheduled(file.schedule) ? file : image;
  if (schedule === 'overdue') {
    return 'stale';
  }
  if (file.issues) {
    return 'issues';
  }
  if (!isScheduled(schedule)) {
    return 'off';
  }
  if (
    report.stateUnreadable ||
    schedule === 'unknown' ||
    file.logs === 'hidden' ||
    image.logs === 'hidden'
  ) {
    return 'unknown';
  }
  return file.logs === 'checking' || image.logs === 'checking'
    ? 'checking'
    : 'healthy';
}

export function statusOf(
  report: ClientReport,
  activity: Activity | null,
  health: Health,
): ClientStatus {
  if (report.id === null) {
    return 'unregistered';
  }
  if (activity) {
    return 'backingUp';
  }
  if (!report.online) {
    return 'offline';
  }
  return health === 'failed' ? 'failed' : 'onlineIdle';
}

// Which clients are worth a call of their own.
import { baseInterval, standingOf } from '../../rules/health';
import { DAY, HOUR } from '../../rules/time';
import type { RegisteredReport } from '../../types/client';
import type { Ledger } from './ledger';

export const LIVE_LOG_PERIOD = HOUR;
const INTERVALS_PER_DAY = 100;

/** An online client that is past its interval may be failing too early to leave a log. */
export function mayHaveFailedUnlogged(
  ledger: Ledger,
  report: RegisteredReport,
): boolean {
  const record = ledger.recordOf(report);
  const { hidden, liveLogReadAt } = record.history;
  if (
    !report.online ||
    report.activity ||
    hidden ||
    Date.now() - liveLogReadAt < LIVE_LOG_PERIOD
  ) {
    return false;
  }
  const { occasion } = ledger;
  const interval = baseInterval(record.intervals, 'file');
  const isPastInterval =
    typeof interval === 'number'
      ? occasion.now - (report.lastFileBackup ?? 0) > interval
      : !report.fileRecent;
  if (!isPastInterval) {
    return false;
  }
  const { schedule, failure } = standingOf(record, 'file', occasion);
  return schedule !== 'off' && !failure;
}

/** The server calls the files overdue and the stored interval does not, so it may have changed. */
function hasDoubtfulInterval(
  ledger: Ledger,
  report: RegisteredReport,
): boolean {
  return (
    report.fileRecent === false &&
    !report.fileOff &&
    standingOf(ledger.recordOf(report), 'file', ledger.occasion).schedule !==
      'overdue'
  );
}

/** Doubtful ones, then unread ones with the oldest backups, where an interval decides most. */
export function dueIntervals(ledger: Ledger): RegisteredReport[] {
  const fleet = ledger.registered;
  const due = fleet.filter(
    ({ id }) => Date.now() - ledger.intervalsReadAt(id) >= DAY,
  );
  const allowance = INTERVALS_PER_DAY - (fleet.length - due.length);
  if (allowance <= 0) {
    return [];
  }
  const rank = (report: RegisteredReport): number =>
    hasDoubtfulInterval(ledger, report)
      ? -1
      : ledger.intervalsReadAt(report.id);
  return due
    .sort(
      (a, b) =>
        rank(a) - rank(b) || (a.lastFileBackup ?? 0) - (b.lastFileBackup ?? 0),
    )
    .slice(0, allowance);
}
